import { tideTable } from '@grassline/chart/stations.js';
import { markersBetween, tideAt } from '@grassline/rules/tides';
import { dateOf, formatClock, formatDate } from '@grassline/rules/time';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import { useSize } from '../../hooks/useSize.js';
import { themedStyles } from '../../hooks/useTheme.js';
import { withZone } from '../../services/device/zone.js';
import { describeTide, describeTurn } from '../../wording/tideWords.js';
import Type from '../ui/Type.jsx';
import TideDrawing from './TideDrawing.jsx';
import { plotTide } from './tidePlot.js';
import TimeScrubber from './TimeScrubber.jsx';

const DOT_PT = 14;

/** Plain views, because Android redraws a whole Svg when any part of it moves. */
const Pin = ({ plot, atMs, isCursor = false }) => {
  const styles = useStyles();
  const { x, y } = plot.pointAt(atMs);
  // Highs are labelled above the curve and lows below, so the cursor's line runs the other way.
  const line = y < plot.floorY / 2 ? { top: y, height: plot.floorY - y } : { height: y };
  return (
    <>
      {isCursor && <View style={[styles.cursor, line, { left: x - 1 }]} />}
      <View
        style={[
          styles.dot,
          isCursor && styles.cursorDot,
          { left: x - DOT_PT / 2, top: y - DOT_PT / 2 },
        ]}
      />
    </>
  );
};

/**
 * A station's predicted water, with its highs, lows and nights. It needs no signal.
 *
 * @param {object} props
 * @param {string} props.stationId
 * @param {number} props.startMs
 * @param {number} props.endMs
 * @param {number} [props.markMs] - a moment to mark with a dot, such as now or a catch
 * @param {{ startMs: number, endMs: number }} [props.highlight] - a span to shade green
 * @param {number} [props.heightPt] - labels and the axis take 88 of them
 * @param {boolean} [props.isInteractive] - lets the height at any time be read
 */
const TideCurve = ({
  stationId,
  startMs,
  endMs,
  markMs,
  highlight,
  heightPt = 160,
  isInteractive = false,
}) => {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const widthPt = size?.width ?? 0;
  const [touchedMs, setTouchedMs] = useState();

  const curve = useMemo(
    () => tideTable.curve(stationId, startMs, endMs),
    [stationId, startMs, endMs],
  );
  const plot = useMemo(() => {
    const station = tideTable.station(stationId);
    return widthPt > 0 ? plotTide({ station, curve, startMs, endMs, widthPt, heightPt }) : null;
  }, [stationId, curve, startMs, endMs, widthPt, heightPt]);

  const isInSpan = (atMs) => atMs >= startMs && atMs <= endMs;
  const picture = (
    <View style={{ height: heightPt }} onLayout={onLayout}>
      {plot && <TideDrawing plot={plot} highlight={highlight} />}
      {plot && isInSpan(markMs) && <Pin plot={plot} atMs={markMs} />}
      {plot && isInSpan(touchedMs) && <Pin plot={plot} atMs={touchedMs} isCursor />}
    </View>
  );

  if (!isInteractive) {
    const turns = markersBetween(curve, startMs, endMs).map(describeTurn);
    return (
      <View accessible role="img" aria-label={['Predicted tide', ...turns].join('. ')}>
        {picture}
      </View>
    );
  }

  const readMs = [touchedMs, markMs].find(isInSpan) ?? startMs;
  const day = readMs === markMs ? 'Now' : formatDate(dateOf(readMs), 'shortWeekday');
  const time = withZone(`${day}, ${formatClock(readMs)}`, readMs);
  const water = describeTide(tideAt(curve, readMs));
  return (
    <TimeScrubber
      label="Predicted tide"
      valueText={`${time}: ${water}`}
      startMs={startMs}
      endMs={endMs}
      atMs={readMs}
      widthPt={widthPt}
      onChange={setTouchedMs}
    >
      <View style={styles.reading}>
        <Type tone="muted">{time}</Type>
        <Type variant="strong">{water}</Type>
      </View>
      {picture}
    </TimeScrubber>
  );
};

const useStyles = themedStyles((colors) => ({
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    marginBottom: SPACE.sm,
  },
  cursor: { position: 'absolute', width: 2, backgroundColor: colors.warningEdge },
  dot: {
    position: 'absolute',
    width: DOT_PT,
    height: DOT_PT,
    borderRadius: DOT_PT / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.ink,
  },
  cursorDot: { borderColor: colors.ink, backgroundColor: colors.warningEdge },
}));

export default TideCurve;
