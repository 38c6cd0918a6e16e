import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Sheet from '../../components/ui/Sheet.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import Type from '../../components/ui/Type.jsx';
import { sharing } from '../../services/device/sharing.js';
import { farewellSeen, selectArrival, selectFarewell } from '../../store/session/slice.js';
import { LOG_SCREENS } from '../log/screens.js';
import { SETTINGS_SCREENS } from '../settings/screens.js';
import { leaveEntry, leaveScreens } from './leaveScreens.js';

const MEMBERS_SCREENS = [...LOG_SCREENS, ...SETTINGS_SCREENS]
  .filter(({ isForMembers }) => isForMembers)
  .map(({ name }) => name);

const WORDS = {
  refused: {
    title: 'You’ve been signed out',
    text: 'Anything not yet sent is kept on this phone until you sign in again.',
  },
  deleted: {
    title: 'Your account is deleted',
    text: 'Your catches, photos and everything else in it are gone from our server and this phone.',
  },
};

/**
 * Moves the user on when a session begins or ends: back to where they were after signing in, and
 * out of a member's own screens, with the reason, when the server ends it.
 */
const SessionUsher = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const farewell = useSelector(selectFarewell);
  const arrival = useSelector(selectArrival);
  const [arrivalAtLaunch] = useState(arrival);

  useEffect(() => {
    if (arrival && arrival !== arrivalAtLaunch) leaveEntry(navigation, arrival);
  }, [arrival, arrivalAtLaunch, navigation]);

  useEffect(() => {
    if (!farewell) return;
    leaveScreens(navigation, MEMBERS_SCREENS);
    sharing.clear();
  }, [farewell, navigation]);

  if (!farewell) return null;
  const close = () => dispatch(farewellSeen());
  const returnToLogIn = () => {
    close();
    navigation.navigate('LogIn');
  };
  return (
    <Sheet isOpen title={WORDS[farewell].title} onClose={close}>
      <Type tone="muted">{WORDS[farewell].text}</Type>
      {farewell === 'refused' ? (
        <TapButton label="Sign in again" onPress={returnToLogIn} />
      ) : (
        <TapButton label="Done" onPress={close} />
      )}
    </Sheet>
  );
};

export default SessionUsher;
