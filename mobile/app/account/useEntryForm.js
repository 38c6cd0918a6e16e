import { addressInput } from '@grassline/rules/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { useAttempt } from '../../hooks/useAttempt.js';
import { requestMail } from '../../store/session/entering.js';
import { entryChanged, selectEntry, selectUserId } from '../../store/session/slice.js';

/**
 * What Create account and Sign in share: an email and a password, or a mail in the password's place.
 *
 * @param {object} options
 * @param {import('zod').ZodType} options.schema
 * @param {(input: object) => Function} options.enter - makes the thunk that signs in
 * @param {object} [options.unasked] - values that the schema needs and the form does not show
 */
export const useEntryForm = ({ schema, enter, unasked }) => {
  const navigation = useNavigation();
  const { dispatch, getState } = useStore();
  const { attempt, busyWith, error } = useAttempt();
  const { control, getValues, handleSubmit, setFocus, trigger, clearErrors } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: selectEntry(getState()).email, password: '', ...unasked },
  });

  // A member gets here only by the screen's address.
  useEffect(() => {
    if (selectUserId(getState())) navigation.goBack();
  }, [getState, navigation]);

  return {
    control,
    busyWith,
    error,
    focusPassword: () => setFocus('password'),
    submit: handleSubmit((input) => attempt('password', () => dispatch(enter(input)))),
    sendMail: (purpose) =>
      attempt(purpose, async () => {
        clearErrors('password');
        if (!(await trigger('email', { shouldFocus: true }))) return;
        await dispatch(requestMail({ ...addressInput.parse(getValues()), purpose }));
        navigation.navigate('MailCode');
      }),
    switchTo: (screen) => {
      dispatch(entryChanged({ email: getValues('email') }));
      navigation.replace(screen);
    },
  };
};
