import { loginInput } from '@grassline/rules/accounts';
import EntryFields from '../../components/account/EntryFields.jsx';
import FormPage from '../../components/account/FormPage.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import { logIn } from '../../store/session/entering.js';
import { useEntryForm } from './useEntryForm.js';

const LogIn = ({ navigation }) => {
  const form = useEntryForm({ schema: loginInput, enter: logIn });
  return (
    <FormPage
      title="Sign in"
      onBack={navigation.goBack}
      actions={
        <TapButton
          variant="plain"
          label="Create account"
          onPress={() => form.switchTo('CreateAccount')}
        />
      }
      heading="Welcome back"
      text="Your log and home waters are where you left them."
      below={
        <TapButton
          variant="plain"
          label="Forgot your password?"
          isBusy={form.busyWith === 'reset_password'}
          onPress={() => form.sendMail('reset_password')}
        />
      }
    >
      <EntryFields form={form} purpose="sign_in" submitLabel="Sign in" />
    </FormPage>
  );
};

export default LogIn;
