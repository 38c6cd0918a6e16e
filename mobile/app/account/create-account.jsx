import { registrationInput } from '@grassline/rules/accounts';
import { TRIAL_DAYS } from '@grassline/rules/plan';
import { useSelector } from 'react-redux';
import EntryFields from '../../components/account/EntryFields.jsx';
import FormPage from '../../components/account/FormPage.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import { selectRegion } from '../../store/preferences.js';
import { register } from '../../store/session/entering.js';
import { useEntryForm } from './useEntryForm.js';

const CreateAccount = ({ navigation }) => {
  const region = useSelector(selectRegion);
  const form = useEntryForm({ schema: registrationInput, enter: register, unasked: { region } });
  return (
    <FormPage
      title="Create account"
      onBack={navigation.goBack}
      actions={<TapButton variant="plain" label="Sign in" onPress={() => form.switchTo('LogIn')} />}
      heading={`${TRIAL_DAYS} days of Pro, free`}
      text="No payment details. Your log and home waters stay free after that."
      below={
        <TapButton
          variant="plain"
          icon="shield-checkmark-outline"
          label="Your spots stay private"
          onPress={() => navigation.navigate('StoredData')}
        />
      }
    >
      <EntryFields form={form} purpose="create_account" submitLabel="Create account" />
    </FormPage>
  );
};

export default CreateAccount;
