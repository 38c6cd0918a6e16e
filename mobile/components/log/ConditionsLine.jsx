import { moonPhaseName } from '@grassline/rules/sky';
import { formatFeet, formatWind, TIDE_PHASE_NAMES } from '@grassline/rules/wording';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import { TIDE_ICONS } from '../../wording/logWords.js';
import MoonDisc from '../sky/MoonDisc.jsx';
import Icon from '../ui/Icon.jsx';
import Tag from '../ui/Tag.jsx';
import Type from '../ui/Type.jsx';

const TAGS = {
  rejected: { label: 'Needs a correction', icon: 'alert-circle', tone: 'error' },
  pending: { label: 'Conditions pending', icon: 'time-outline' },
  failed: { label: 'Conditions failed', icon: 'refresh', tone: 'warning' },
};

const shortened = (moonName) =>
  moonName.replace(/ (moon|crescent|gibbous)/, '').replace('quarter', 'qtr');

const Reading = ({ label, text, style, children }) => (
  <View role="img" aria-label={label} style={[styles.reading, style]}>
    {children}
    <Type variant="tag" tone="muted" numberOfLines={1} style={styles.givesWay}>
      {text}
    </Type>
  </View>
);

const Readings = ({ conditions, isNarrow }) => {
  const { tide_ft: tideFt, tide_phase: phase, moon_phase: moonPhase } = conditions;
  const wind = conditions.wind_mph === null ? 'not recorded' : formatWind(conditions);
  const moon = moonPhaseName(moonPhase);
  return (
    <>
      {phase && (
        <Reading
          label={`${TIDE_PHASE_NAMES[phase]} tide, ${formatFeet(tideFt)}`}
          text={formatFeet(tideFt)}
        >
          <Icon name={TIDE_ICONS[phase]} size={13} tone="link" />
        </Reading>
      )}
      <Reading label={`Wind ${wind}`} text={wind}>
        <Icon name="flag-outline" size={13} tone="link" />
      </Reading>
      <Reading label={moon} text={!isNarrow && shortened(moon)} style={styles.givesWay}>
        <View>
          <MoonDisc phase={moonPhase} sizePt={13} />
        </View>
      </Reading>
    </>
  );
};

/** A catch's tide, wind and moon on one line, or why they are missing. */
const ConditionsLine = ({ fish, isNarrow }) => {
  const tag = TAGS[fish.problems ? 'rejected' : fish.conditions_status];
  return (
    <View style={styles.line}>
      {tag ? <Tag {...tag} /> : <Readings conditions={fish.conditions} isNarrow={isNarrow} />}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: 22 },
  reading: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  givesWay: { flexShrink: 1 },
});

export default ConditionsLine;
