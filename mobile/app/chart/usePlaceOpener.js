import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const SCREENS = {
  spot: ['SpotDetail', 'spotId'],
  home: ['SpotDetail', 'spotId'],
  station: ['TideStation', 'stationId'],
  ramp: ['Launch', 'launchId'],
  paddle: ['Launch', 'launchId'],
  catch: ['CatchDetail', 'catchId'],
};

/**
 * `open({ kind, place })` goes to a place's screen. Closed waters and reefs have none, and become
 * the `note` to show in a sheet.
 *
 * @param {() => void} [onLeave] - called before going to another screen
 */
export const usePlaceOpener = (onLeave) => {
  const navigation = useNavigation();
  const [note, setNote] = useState(null);

  const open = useCallback(
    ({ kind, place }) => {
      if (!(kind in SCREENS)) return setNote({ kind, place });
      const [screen, param] = SCREENS[kind];
      onLeave?.();
      return navigation.navigate(screen, { [param]: place.id });
    },
    [navigation, onLeave],
  );
  return { open, note, closeNote: () => setNote(null) };
};
