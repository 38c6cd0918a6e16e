import { badgeProgress } from '@grassline/rules/badges';
import { partition } from 'es-toolkit/array/partition';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import BadgeTile from '../../components/log/BadgeTile.jsx';
import Page from '../../components/ui/Page.jsx';
import Type from '../../components/ui/Type.jsx';
import { SPACE } from '../../config/theme.js';
import { useSpotsAtHand } from '../../hooks/useSpotsAtHand.js';
import {
  selectCatches,
  selectEarnedBadges,
  selectHomeSpotIds,
  selectTrips,
} from '../../store/logbook/index.js';

const BadgesSection = () => {
  const atlas = useSpotsAtHand();
  const catches = useSelector(selectCatches);
  const trips = useSelector(selectTrips);
  const homeSpotIds = useSelector(selectHomeSpotIds);
  const earnedAt = new Map(
    useSelector(selectEarnedBadges).map((award) => [award.code, award.earned_at]),
  );
  const badges = useMemo(
    () => badgeProgress({ catches, trips, homeSpotIds }, atlas),
    [catches, trips, homeSpotIds, atlas],
  );
  const [earned, locked] = partition(badges, ({ code }) => earnedAt.has(code));

  return (
    <Page>
      <Type variant="eyebrow" tone="muted">
        {earned.length} of {badges.length} earned
      </Type>
      <View role="list" style={styles.grid}>
        {[...earned, ...locked].map((badge) => (
          <BadgeTile key={badge.code} badge={badge} earnedAt={earnedAt.get(badge.code)} />
        ))}
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});

export default BadgesSection;
