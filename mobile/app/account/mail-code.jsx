import { CODE_DIGITS, CODE_LIFE_MINUTES, mailCodeInput } from '@grassline/rules/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import CodeField from '../../components/account/CodeField.jsx';
import EmailField from '../../components/account/EmailField.jsx';
import FormPage from '../../components/account/FormPage.jsx';
import FailureNotice from '../../components/ui/FailureNotice.jsx';
import Notice from '../../components/ui/Notice.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import Type from '../../components/ui/Type.jsx';
import { useAttempt } from '../../hooks/useAttempt.js';
import { requestMail, spendMailCode } from '../../store/session/entering.js';
import { selectEntry } from '../../store/session/slice.js';

const whatWasSent = ({ email, purpose }) => {
  if (!email) return 'Open the link that we sent, or enter your address and the code.';
  return purpose === 'create_account'
    ? `We sent a link and a code to ${email}. Use either one.`
    : `If ${email} has an account, we sent it a link and a code. Use either one.`;
};

const MailCode = ({ navigation }) => {
  const dispatch = useDispatch();
  // Its address is blank when a browser has reloaded the page while the user read their mail.
  const [entry] = useState(useSelector(selectEntry));
  const [wasResent, setWasResent] = useState(false);
  const { attempt, busyWith, error } = useAttempt();
  const { control, handleSubmit, resetField, setFocus } = useForm({
    resolver: zodResolver(mailCodeInput),
    defaultValues: { email: entry.email, code: '' },
  });

  const submit = handleSubmit((input) => attempt('code', () => dispatch(spendMailCode(input))));
  const resend = () =>
    attempt('resend', async () => {
      await dispatch(requestMail(entry));
      resetField('code');
      setWasResent(true);
    });

  return (
    <FormPage
      title="Enter your code"
      onBack={navigation.goBack}
      heading="Check your email"
      text={whatWasSent(entry)}
      below={
        <Type variant="detail" tone="muted" isCentered>
          Nothing after a minute? Look in your spam folder, or go back and check the address.
        </Type>
      }
    >
      {!entry.email && <EmailField control={control} onSubmitEditing={() => setFocus('code')} />}
      <CodeField
        control={control}
        label={`${CODE_DIGITS}-digit code`}
        hint={`It works for ${CODE_LIFE_MINUTES} minutes`}
        autoFocus={Boolean(entry.email)}
        onComplete={() => submit()}
      />
      <FailureNotice error={error} />
      {wasResent && !error && <Notice role="status" kind="success" text="We sent a new code." />}
      <TapButton label="Continue" isBusy={busyWith === 'code'} onPress={submit} />
      <TapButton
        variant="tinted"
        label="Send a new code"
        isBusy={busyWith === 'resend'}
        onPress={entry.email ? resend : () => navigation.replace('LogIn')}
      />
    </FormPage>
  );
};

export default MailCode;
