import { MOON_EVENTS, moonAt, moonPhaseName, skyEvents } from '@grassline/rules/sky';
import { dayBounds } from '@grassline/rules/time';
import { SOLUNAR_NAMES } from '@grassline/rules/wording';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import { describeSpan, describeTime } from '../../wording/timeWords.js';
import Card from '../ui/Card.jsx';
import ListRow from '../ui/ListRow.jsx';
import Story from '../ui/Story.jsx';
import TileGrid from '../ui/TileGrid.jsx';
import Type from '../ui/Type.jsx';
import MoonDisc from './MoonDisc.jsx';

const RISES_AND_SETS = [
  { kind: 'sunrise', label: 'Sunrise', icon: 'sunny-outline' },
  { kind: 'sunset', label: 'Sunset', icon: 'sunny' },
  { kind: 'moonrise', label: 'Moonrise', icon: 'moon-outline' },
  { kind: 'moonset', label: 'Moonset', icon: 'moon' },
];

const Period = ({ kind, atMs }) => {
  const { period, reachMs } = MOON_EVENTS[kind];
  const variant = period === 'major' ? 'label' : 'detail';
  return (
    <View accessible style={styles.period}>
      <Type variant={variant}>{SOLUNAR_NAMES[period]}</Type>
      <Type variant={variant}>
        {describeSpan({ startMs: atMs - reachMs, endMs: atMs + reachMs })}
      </Type>
    </View>
  );
};

/**
 * A day's sun, moon and feeding periods. It needs no signal.
 * @param {{ position: { lat: number, lon: number }, date: string, story?: string }} props
 */
const SkyCard = ({ position, date, story }) => {
  const { startMs, endMs } = dayBounds(date);
  const events = skyEvents(position, startMs, endMs).filter(
    ({ atMs }) => atMs >= startMs && atMs < endMs,
  );
  const moon = moonAt((startMs + endMs) / 2);
  const tiles = RISES_AND_SETS.map(({ kind, ...tile }) => {
    const event = events.find((each) => each.kind === kind);
    return { ...tile, value: event ? describeTime(event.atMs) : 'None' };
  });

  return (
    <Card title="Sun and moon">
      <ListRow
        leading={<MoonDisc phase={moon.phase} sizePt={44} />}
        title={moonPhaseName(moon.phase)}
        detail={`${Math.round(moon.fraction * 100)}% lit`}
      />
      <Story text={story} />
      <TileGrid tiles={tiles} />
      {events
        .filter(({ kind }) => kind in MOON_EVENTS)
        .map((event) => (
          <Period key={event.atMs} {...event} />
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  period: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});

export default memo(SkyCard);
