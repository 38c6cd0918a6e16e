import { StyleSheet, View } from 'react-native';
import { SCORE_BANDS } from '../../config/scoreBands.js';
import { SPACE } from '../../config/theme.js';
import Type from '../ui/Type.jsx';

/** The colours of scores from 0 to 100, each as wide as its band. */
const ScoreRamp = ({ style }) => (
  <View
    accessible
    role="img"
    aria-label="Scores run from 0 in red to 100 in green"
    style={[styles.row, style]}
  >
    <Type variant="tag" allowFontScaling={false}>
      0
    </Type>
    <View style={styles.ramp}>
      {SCORE_BANDS.map(({ from, fill }, band) => (
        <View
          key={from}
          style={{ flex: (SCORE_BANDS[band + 1]?.from ?? 100) - from, backgroundColor: fill }}
        />
      ))}
    </View>
    <Type variant="tag" allowFontScaling={false}>
      100
    </Type>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  ramp: { flex: 1, flexDirection: 'row', height: 8, overflow: 'hidden', borderRadius: 4 },
});

export default ScoreRamp;
