import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import FormPage from '../../components/account/FormPage.jsx';
import FailureNotice from '../../components/ui/FailureNotice.jsx';
import Notice from '../../components/ui/Notice.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import { useAttempt } from '../../hooks/useAttempt.js';
import { spendMailLink } from '../../store/session/entering.js';
import { selectUser } from '../../store/session/index.js';

const IS_BROWSER = Platform.OS === 'web';

const tokenOf = (params) => (IS_BROWSER ? window.location.hash.slice(1) : params?.token);

/** Where a mailed link opens. */
const MailLink = ({ navigation, route: { params } }) => {
  const dispatch = useDispatch();
  const [earlierUser] = useState(useSelector(selectUser));
  const [isCutShort] = useState(() => !tokenOf(params));
  const { attempt, busyWith, error } = useAttempt();
  const isDead = isCutShort || error?.response?.status === 400;

  const spend = useCallback(
    () => attempt('link', () => dispatch(spendMailLink({ token: tokenOf(params) }))),
    [attempt, dispatch, params],
  );

  // Some mail scanners run a page's scripts, so a browser waits for a tap.
  const needsTap = IS_BROWSER || earlierUser !== null || isCutShort;
  useEffect(() => {
    if (!needsTap) spend();
  }, [needsTap, spend]);

  return (
    <FormPage
      title="Sign in"
      onBack={navigation.goBack}
      heading={isDead ? 'That link won’t work' : 'One tap to go'}
      text={
        isDead ? 'A new one takes a moment.' : 'Finish signing in with the link from your email.'
      }
    >
      {isCutShort && <Notice kind="error" text="Part of this link is missing." />}
      <FailureNotice error={error} />
      {earlierUser && (
        <Notice
          lead={`You’re signed in as ${earlierUser.email}.`}
          text={isDead ? undefined : 'Going on switches to the account that the link was sent to.'}
        />
      )}
      {!isDead && (
        <TapButton label="Finish signing in" isBusy={busyWith !== null} onPress={spend} />
      )}
      {isDead && !earlierUser && (
        <TapButton label="Get a new link" onPress={() => navigation.popTo('LogIn')} />
      )}
      {earlierUser && (
        <TapButton variant="tinted" label="Stay as I am" onPress={() => navigation.goBack()} />
      )}
    </FormPage>
  );
};

export default MailLink;
