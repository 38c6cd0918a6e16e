import FailureNotice from '../ui/FailureNotice.jsx';
import TapButton from '../ui/TapButton.jsx';
import EmailField from './EmailField.jsx';
import OrRule from './OrRule.jsx';
import PasswordField from './PasswordField.jsx';

/**
 * An email, then either a password or a mailed link.
 *
 * @param {object} props
 * @param {object} props.form - from `useEntryForm`
 * @param {'sign_in' | 'create_account'} props.purpose
 * @param {string} props.submitLabel
 */
const EntryFields = ({ form, purpose, submitLabel }) => (
  <>
    <EmailField control={form.control} onSubmitEditing={form.focusPassword} />
    <PasswordField
      isNew={purpose === 'create_account'}
      control={form.control}
      onSubmitEditing={form.submit}
    />
    <FailureNotice error={form.error} />
    <TapButton label={submitLabel} isBusy={form.busyWith === 'password'} onPress={form.submit} />
    <OrRule />
    <TapButton
      variant="outline"
      icon="mail-outline"
      label="Email me a link instead"
      isBusy={form.busyWith === purpose}
      onPress={() => form.sendMail(purpose)}
    />
  </>
);

export default EntryFields;
