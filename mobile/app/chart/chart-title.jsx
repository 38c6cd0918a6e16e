import { REGIONS } from '@grassline/rules/regions';
import { dateOf } from '@grassline/rules/time';
import { joinFacts } from '@grassline/rules/wording';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Icon from '../../components/ui/Icon.jsx';
import Tappable from '../../components/ui/Tappable.jsx';
import Type from '../../components/ui/Type.jsx';
import { selectToday } from '../../store/lifecycle.js';
import { describeTime } from '../../wording/timeWords.js';
import RegionSheet from '../shared/region-sheet.jsx';

const TROUBLES = { offline: 'No signal', failed: 'Can’t refresh' };

const describeStanding = ({ forecast, status, computedAtMs, isSample }, today) => {
  if (!forecast) return status === 'loading' ? 'Getting scores…' : 'No scores, so spots are gray';
  const day = dateOf(computedAtMs) < today ? 'yesterday ' : '';
  return joinFacts([
    TROUBLES[status],
    `Last updated ${day}${describeTime(computedAtMs)}`,
    isSample && 'Sample',
  ]);
};

/**
 * The region's name, which opens the choice of regions, over the age of its scores.
 * @param {{ region: string, standing: ReturnType<import('../../hooks/useForecast.js').useForecast> }} props
 */
const ChartTitle = ({ region, standing }) => {
  const [isChoosing, setIsChoosing] = useState(false);
  const { name } = REGIONS[region];
  const age = describeStanding(standing, useSelector(selectToday));
  return (
    <>
      <Tappable
        aria-label={`Region: ${name}. ${age}`}
        onPress={() => setIsChoosing(true)}
        style={styles.title}
      >
        <View style={styles.name}>
          <Type variant="title" numberOfLines={1} style={styles.words}>
            {name}
          </Type>
          <Icon name="chevron-down" />
        </View>
        <Type variant="caption" tone="muted">
          {age}
        </Type>
      </Tappable>
      <RegionSheet isOpen={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
};

const styles = StyleSheet.create({
  title: { justifyContent: 'center', maxWidth: '100%' },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});

export default ChartTitle;
