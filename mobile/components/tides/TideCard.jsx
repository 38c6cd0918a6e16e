import { dayBounds } from '@grassline/rules/time';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { SKY_COLORS } from '../../config/skyColors.js';
import { SPACE } from '../../config/theme.js';
import { SchemeContext, useColors } from '../../hooks/useTheme.js';
import Card from '../ui/Card.jsx';
import ListRow from '../ui/ListRow.jsx';
import Story from '../ui/Story.jsx';
import Type from '../ui/Type.jsx';
import TideCurve from './TideCurve.jsx';

const Key = ({ label, color, radiusPt }) => (
  <View aria-hidden style={styles.key}>
    <View style={[styles.swatch, { backgroundColor: color, borderRadius: radiusPt }]} />
    <Type variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
      {label}
    </Type>
  </View>
);

/**
 * One day's tide, leading on to its station.
 *
 * @param {object} props
 * @param {object} props.station
 * @param {string} props.date
 * @param {number} props.nowMs
 * @param {{ startMs: number, endMs: number } | null} props.window
 * @param {string} [props.story]
 * @param {() => void} props.onOpenStation
 */
const TideCard = ({ station, date, nowMs, window, story, onOpenStation }) => {
  const { ink } = useColors();
  const sky = SKY_COLORS[use(SchemeContext)];
  const day = dayBounds(date);
  const keys = (
    <>
      {nowMs >= day.startMs && <Key label="Now" color={ink} radiusPt={5} />}
      {window && <Key label="Best window" color={sky.window} radiusPt={2} />}
    </>
  );
  return (
    <Card title="The tide" aside={keys}>
      <TideCurve stationId={station.id} {...day} markMs={nowMs} highlight={window} />
      <Story text={story} />
      <ListRow
        icon="water-outline"
        title={`${station.name} tide station`}
        detail="Predicted heights for 48 hours"
        onPress={onOpenStation}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: 10, height: 10 },
});

export default TideCard;
