import { isLowLight, solunarPeriodOf } from '@grassline/rules/sky';
import { addDays, slotsOf, slotStartOf } from '@grassline/rules/time';
import {
  formatWind,
  joinFacts,
  LIGHT_NAMES,
  SOLUNAR_NAMES,
  TIDE_PHASE_NAMES,
} from '@grassline/rules/wording';
import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit/math/clamp';
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import HourStrip from '../../components/chart/HourStrip.jsx';
import { OWN_LAYER, OWN_LAYOUT } from '../../components/chart/browserHints.js';
import { slotLabels } from '../../components/chart/slotLabels.js';
import Chip from '../../components/ui/Chip.jsx';
import Type from '../../components/ui/Type.jsx';
import { RADIUS, SHADOWS, SPACE, TARGET_PT } from '../../config/theme.js';
import { useForecast } from '../../hooks/useForecast.js';
import { useShownSlotMs } from '../../hooks/useShownSlotMs.js';
import { themedStyles } from '../../hooks/useTheme.js';
import { choiceCleared, slotChosen } from '../../store/forecast/index.js';
import { selectNowMs } from '../../store/lifecycle.js';
import { selectRegion } from '../../store/preferences.js';
import { selectHasPro } from '../../store/session/index.js';
import { describeSpan } from '../../wording/timeWords.js';
import DayPicker from '../shared/day-picker.jsx';

const LARGEST_TEXT_SCALE = 1.3;
const DAY_PICKER = <DayPicker />;

/** `Rising · E 8 mph · Major period`. Tides differ across a region, so far out none is named. */
const describeHour = (hourly, slot, middle) => {
  const tide = middle && hourly?.views[slot].tideOf(middle.spotId);
  if (!tide) return hourly ? '' : 'No scores yet';
  const { moonEvent, light } = hourly.breakdownOf(middle.spotId, slot);
  return joinFacts([
    middle.isClose && TIDE_PHASE_NAMES[tide.phase],
    formatWind(hourly.views[slot].weatherOf(middle.spotId)),
    moonEvent ? SOLUNAR_NAMES[solunarPeriodOf(moonEvent)] : isLowLight(light) && LIGHT_NAMES[light],
  ]);
};

const Line = (props) => (
  <Type numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT_SCALE} {...props} />
);

/** Its words are laid out apart from the page, so that changing them in a scrub moves nothing else. */
const Caption = ({ title, detail, children }) => {
  const styles = useStyles();
  const minHeight = TARGET_PT * clamp(useWindowDimensions().fontScale, 1, LARGEST_TEXT_SCALE);
  return (
    <View style={[styles.head, { minHeight }]}>
      <View style={styles.room}>
        <View style={[StyleSheet.absoluteFill, styles.words]}>
          <Line variant="title">{title}</Line>
          <Line variant="detail" tone="muted">
            {detail}
          </Line>
        </View>
      </View>
      {children}
    </View>
  );
};

const NowChip = memo(function NowChip() {
  const dispatch = useDispatch();
  return <Chip label="Now" onPress={() => dispatch(choiceCleared())} />;
});

const Hours = ({ forecast, slotsMs, nowMs, spots, middle }) => {
  const dispatch = useDispatch();
  const slotMs = useShownSlotMs();
  const slot = Math.max(slotsMs.indexOf(slotMs), 0);
  const hourly = forecast?.hourly;

  const scores = useMemo(() => {
    // Reading every hour now leaves a scrub nothing to add up.
    hourly?.views.forEach((view) => spots.scoresIn(view));
    return hourly?.shapeOf(spots.entries.map(({ spot }) => spot.id)) ?? null;
  }, [hourly, spots]);

  return (
    <>
      <Caption title={slotLabels(slotsMs).names[slot]} detail={describeHour(hourly, slot, middle)}>
        {slotMs !== slotStartOf(nowMs) && <NowChip />}
        {DAY_PICKER}
      </Caption>
      <HourStrip
        slotsMs={slotsMs}
        scores={scores}
        selectedMs={slotMs}
        onSelect={(chosenMs) => dispatch(slotChosen(chosenMs))}
        nowMs={nowMs}
        window={forecast?.window}
      />
    </>
  );
};

const PassedWindow = ({ forecast }) => {
  const next = useForecast(useSelector(selectRegion), addDays(forecast.date, 1)).forecast?.window;
  return (
    <Caption
      title={`Best today ${describeSpan(forecast.window)}`}
      detail={joinFacts(['Passed', next && `Tomorrow ${describeSpan(next)}`])}
    />
  );
};

const WindowOnly = ({ forecast, slotsMs, nowMs }) => {
  const navigation = useNavigation();
  const best = forecast?.window;
  return (
    <>
      {best?.endMs <= nowMs ? (
        <PassedWindow forecast={forecast} />
      ) : (
        <Caption title={best ? describeSpan(best) : 'No window yet'} detail="Best window today">
          {DAY_PICKER}
        </Caption>
      )}
      <HourStrip
        isLocked
        slotsMs={slotsMs}
        nowMs={nowMs}
        window={best}
        onUnlock={() => navigation.navigate('Paywall', { feature: 'hours' })}
      />
    </>
  );
};

/**
 * The card at the foot of the chart: the hour that colours it, the day and the hour strip.
 *
 * @param {object} props
 * @param {string} props.date
 * @param {object | null} props.forecast
 * @param {object} props.spots - the spot set whose median the bars show
 * @param {{ spotId: string, isClose: boolean } | null} props.middle - what the caption describes
 */
const HourDock = ({ date, ...props }) => {
  const Face = useSelector(selectHasPro) ? Hours : WindowOnly;
  const slotsMs = useMemo(() => slotsOf(date), [date]);
  return (
    <View style={useStyles().dock}>
      <Face slotsMs={slotsMs} nowMs={useSelector(selectNowMs)} {...props} />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  dock: {
    gap: SPACE.xs,
    paddingVertical: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  room: { flex: 1, alignSelf: 'stretch' },
  words: { justifyContent: 'center', ...OWN_LAYER, ...OWN_LAYOUT },
}));

export default memo(HourDock);
