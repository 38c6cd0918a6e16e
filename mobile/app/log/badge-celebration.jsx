import { badgeProgress } from '@grassline/rules/badges';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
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
  const [shownCodes, setShownCodes] = useState([]);
  const [lastCodes, setLastCodes] = useState(null);
  if (codes !== lastCodes) {
    setLastCodes(codes);
    if (codes.length > 0) setShownCodes([...shownCodes, ...codes]);
  }

  // On a phone too full to note it, the banner still goes, and returns at the next launch.
  useEffect(() => {
    if (codes.length > 0) dispatch(markCelebrated(codes)).catch(() => {});
  }, [dispatch, codes]);

  useEffect(() => {
    if (shownCodes.length === 0) return undefined;
    const timer = setTimeout(() => setShownCodes([]), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shownCodes]);

  const badges = BADGES.filter(({ code }) => shownCodes.includes(code));
  const dismiss = () => setShownCodes([]);
  const open = () => {
    dismiss();
    openLog(navigation, { section: 'badges' });
  };

  return badges.length > 0 && <BadgeBanner badges={badges} onOpen={open} onClose={dismiss} />;
};

export default BadgeCelebration;
