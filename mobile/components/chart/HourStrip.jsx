import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import { tick } from '../../services/device/haptics.js';
import Icon from '../ui/Icon.jsx';
import { steppedBy } from '../ui/steppedBy.js';
import Tappable from '../ui/Tappable.jsx';
import Type from '../ui/Type.jsx';
import HourBars from './HourBars.jsx';
import HourCursor from './HourCursor.jsx';
import { clamp } from './plan/camera.js';
import { slotLabels } from './slotLabels.js';
import { useSteadyCallback } from './useSteadyCallback.js';

const Slider = ({ slotsMs, scores, selectedMs, onSelect, children }) => {
  const slot = slotsMs.indexOf(selectedMs);
  const name = slotLabels(slotsMs).names[slot];
  const score = scores?.[slot] ?? null;

  const cursor = useRef(null);
  useLayoutEffect(() => {
    cursor.current.showSlot(slot);
  }, [slot]);

  const choose = useSteadyCallback((chosen) => {
    onSelect(slotsMs[chosen]);
    tick();
  });

  return (
    <View
      accessible
      aria-label="Hour"
      aria-valuemin={0}
      aria-valuemax={slotsMs.length - 1}
      aria-valuenow={Math.max(slot, 0)}
      aria-valuetext={name && `${name}, ${score === null ? 'no score' : `score ${score}`}`}
      {...steppedBy((hours) => choose(clamp(slot + hours, 0, slotsMs.length - 1)))}
    >
      {children}
      <HourCursor ref={cursor} slotCount={slotsMs.length} onSlot={choose} />
    </View>
  );
};

const Lock = ({ onUnlock, children }) => {
  const styles = useStyles();
  return (
    <Tappable aria-label="Unlock every hour with Pro" onPress={() => onUnlock()}>
      {children}
      <View style={styles.lock}>
        <Icon name="lock-closed" size={15} tone="onAqua" />
        <Type variant="label" tone="onAqua" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          Unlock every hour with Pro
        </Type>
      </View>
    </Tappable>
  );
};

/**
 * A day's scores as bars, to drag along or tap.
 *
 * @param {object} props
 * @param {number[]} props.slotsMs - 23, 24 or 25 of them. Keep this and `scores` the same arrays
 *   between renders, and a step draws no bar again.
 * @param {(number | null)[] | null} props.scores
 * @param {number} props.selectedMs
 * @param {(slotMs: number) => void} props.onSelect - called for each hour that the finger crosses
 * @param {number} [props.nowMs]
 * @param {{ startMs: number, endMs: number } | null} [props.window] - underlined
 * @param {boolean} [props.isLocked] - shows no scores, and calls `onUnlock` when tapped
 * @param {() => void} [props.onUnlock]
 */
const HourStrip = ({ nowMs, window: bestWindow, isLocked = false, onUnlock, ...slider }) => {
  const bars = (
    <HourBars
      slotsMs={slider.slotsMs}
      scores={isLocked ? null : slider.scores}
      nowMs={nowMs}
      windowStartMs={bestWindow?.startMs}
      windowEndMs={bestWindow?.endMs}
    />
  );
  return isLocked ? <Lock onUnlock={onUnlock}>{bars}</Lock> : <Slider {...slider}>{bars}</Slider>;
};

const useStyles = themedStyles((colors) => ({
  lock: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 32,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.aqua,
  },
}));

export default HourStrip;
