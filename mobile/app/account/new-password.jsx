import { passwordChangeInput, passwordResetInput } from '@grassline/rules/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import EmailField from '../../components/account/EmailField.jsx';
import FormPage from '../../components/account/FormPage.jsx';
import PasswordField from '../../components/account/PasswordField.jsx';
import FailureNotice from '../../components/ui/FailureNotice.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import { useAttempt } from '../../hooks/useAttempt.js';
import { requestMail, setPassword } from '../../store/session/entering.js';

const NewPassword = ({ navigation, route, user }) => {
  const dispatch = useDispatch();
  const isAfterMail = route.params?.after === 'mail';
  const [needsCurrent] = useState(user.has_password && !isAfterMail);
  const [isSaved, setIsSaved] = useState(false);
  const { attempt, busyWith, error } = useAttempt();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(needsCurrent ? passwordChangeInput : passwordResetInput),
    defaultValues: {
      email: user.email,
      password: '',
      ...(needsCurrent && { current_password: '' }),
    },
  });

  const leave = () => navigation.goBack();
  const focusNew = () => setFocus('password');
  const submit = handleSubmit((input) =>
    attempt('save', async () => {
      await dispatch(setPassword(input));
      setIsSaved(true);
    }),
  );
  const resetByMail = () =>
    attempt('mail', async () => {
      await dispatch(requestMail({ email: user.email, purpose: 'reset_password' }));
      navigation.navigate('MailCode');
    });

  if (isSaved) {
    return (
      <FormPage
        title="Password"
        onBack={leave}
        heading="Password saved"
        text="You’re signed in here, and signed out everywhere else."
      >
        <TapButton label="Done" onPress={leave} />
      </FormPage>
    );
  }

  return (
    <FormPage
      title="Password"
      onBack={leave}
      heading="Choose a new password"
      text={
        user.has_password
          ? 'Saving it signs you out on your other devices.'
          : 'Your email is confirmed, so any earlier password no longer works. Set one now, or keep signing in by email.'
      }
    >
      {/* Tells a password manager whose password this is. */}
      <EmailField
        control={control}
        label="Account"
        icon="person-outline"
        readOnly
        onSubmitEditing={focusNew}
      />
      {needsCurrent && (
        <PasswordField
          control={control}
          name="current_password"
          label="Current password"
          enterKeyHint="next"
          onSubmitEditing={focusNew}
        />
      )}
      <PasswordField isNew control={control} label="New password" onSubmitEditing={submit} />
      <FailureNotice error={error} />
      <TapButton label="Save password" isBusy={busyWith === 'save'} onPress={submit} />
      {(needsCurrent || error?.response?.status === 403) && (
        <TapButton
          variant="plain"
          label="Confirm by email instead"
          isBusy={busyWith === 'mail'}
          onPress={resetByMail}
        />
      )}
      {isAfterMail && <TapButton variant="plain" label="Not now" onPress={leave} />}
    </FormPage>
  );
};

export default NewPassword;
