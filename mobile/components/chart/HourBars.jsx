import { HOUR_MS } from '@grassline/rules/time';
import { memo } from 'react';
import { View } from 'react-native';
import { bandOf } from '../../config/scoreBands.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Type from '../ui/Type.jsx';
import { slotLabels } from './slotLabels.js';

export const BARS_HEIGHT_PT = 44;

const STUB_PT = 6;
const TICK_WIDTH_PT = 56;

const barStyle = (score) => ({
  height: Math.max((BARS_HEIGHT_PT * score) / 100, STUB_PT),
  backgroundColor: bandOf(score).fill,
});

const Tick = (props) => (
  <Type variant="caption" tone="muted" maxFontSizeMultiplier={1.2} {...props} />
);

/**
 * The part of the hour strip that holds still: a bar for each slot, or an even stub where there is
 * no score, over a line that marks the best window and now.
 */
const HourBars = ({ slotsMs, scores, nowMs, windowStartMs, windowEndMs }) => {
  const styles = useStyles();
  const dayMs = slotsMs.length * HOUR_MS;
  const share = (lengthMs) => `${(100 * lengthMs) / dayMs}%`;
  const isInDay = (atMs) => atMs >= slotsMs[0] && atMs < slotsMs[0] + dayMs;
  return (
    <View aria-hidden style={styles.still}>
      <View style={styles.bars}>
        {slotsMs.map((slotMs, slot) => (
          <View
            key={slotMs}
            testID="hour-bar"
            style={[styles.bar, Number.isFinite(scores?.[slot]) && barStyle(scores[slot])]}
          />
        ))}
      </View>
      <View style={styles.marks}>
        {isInDay(windowStartMs) && (
          <View
            style={[
              styles.window,
              {
                left: share(windowStartMs - slotsMs[0]),
                width: share(windowEndMs - windowStartMs),
              },
            ]}
          />
        )}
        {isInDay(nowMs) && <View style={[styles.now, { left: share(nowMs - slotsMs[0]) }]} />}
      </View>
      <View style={styles.axis}>
        <Tick>12 AM</Tick>
        {slotLabels(slotsMs).ticks.map(({ slot, text }) => (
          <Tick
            key={slot}
            isCentered
            style={[styles.tick, { left: share((slot + 0.5) * HOUR_MS) }]}
          >
            {text}
          </Tick>
        ))}
        <Tick>12 AM</Tick>
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  still: { pointerEvents: 'none' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', height: BARS_HEIGHT_PT },
  bar: {
    flex: 1,
    height: STUB_PT,
    marginHorizontal: 1,
    borderRadius: 3,
    backgroundColor: colors.rule,
  },
  marks: { height: 9 },
  window: {
    position: 'absolute',
    top: 4,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.plotLine,
  },
  now: {
    position: 'absolute',
    top: 2,
    width: 7,
    height: 7,
    marginLeft: -3.5,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: 4,
    backgroundColor: colors.ink,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { position: 'absolute', width: TICK_WIDTH_PT, marginLeft: -TICK_WIDTH_PT / 2 },
}));

export default memo(HourBars);
