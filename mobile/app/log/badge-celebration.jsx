import { badgeProgress } from '@grassline/rules/badges';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import BadgeBanner from '../../components/log/BadgeBanner.jsx';
import { markCelebrated, selectBadgesToCelebrate } from '../../store/logbook/index.js';
import { openLog } from './kinds.js';

const SHOWN_FOR_MS = 7000;
const BADGES = badgeProgress({ catches: [], trips: [], homeSpotIds: [] });

/** Announces each new badge once, on whichever screen is open when the server awards it. */
const BadgeCelebration = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const codes = useSelector(selectBadgesToCelebrate);
  const [dismissed, setDismissed] = useState(null);
  const badges = useMemo(
    () => BADGES.filter(({ code }) => codes !== dismissed && codes.includes(code)),
    [codes, dismissed],
  );

  // On a phone too full to note it, the banner still goes, and returns at the next launch.
  const dismiss = useCallback(() => {
    setDismissed(codes);
    dispatch(markCelebrated(codes)).catch(() => {});
  }, [dispatch, codes]);

  useEffect(() => {
    if (badges.length === 0) return undefined;
    const timer = setTimeout(dismiss, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [badges, dismiss]);

  const open = () => {
    dismiss();
    openLog(navigation, { section: 'badges' });
  };

  return badges.length > 0 && <BadgeBanner badges={badges} onOpen={open} onClose={dismiss} />;
};

export default BadgeCelebration;
