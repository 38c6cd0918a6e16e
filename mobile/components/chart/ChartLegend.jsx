import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Type from '../ui/Type.jsx';
import CoastCredit from './CoastCredit.jsx';
import { describeLayer, LAYERS, NO_SURVEY } from './layers.js';
import { scaleBarAt } from './plan/scale.js';
import ScoreRamp from './ScoreRamp.jsx';
import Swatch from './Swatch.jsx';

// A gap in these two could be taken for bare bottom, so their source stays on the chart.
const EXPLAINED_LAYERS = ['seagrass', 'oysters'];

const ScaleBar = ({ mPerPt }) => {
  const styles = useStyles();
  const { label, widthPt } = scaleBarAt(mPerPt);
  return (
    <View accessible role="img" aria-label={`Scale: ${label}`} style={styles.line}>
      <View style={[styles.bar, { width: widthPt }]} />
      <Type variant="tag" allowFontScaling={false}>
        {label}
      </Type>
    </View>
  );
};

/**
 * The foot of the chart: the habitat shown, the score colours, the scale and the credit. When
 * `isBrief`, it speaks of habitat only where there is no survey.
 *
 * @param {{ layers: string[], region: string, mPerPt?: number, isBrief: boolean }} props
 */
const ChartLegend = ({ layers, region, mPerPt, isBrief }) => {
  const styles = useStyles();
  const explained = EXPLAINED_LAYERS.filter(
    (layer) => layers.includes(layer) && (!isBrief || describeLayer(layer, region) === NO_SURVEY),
  );
  return (
    <View style={styles.legend}>
      {explained.length > 0 && (
        <View style={styles.plate}>
          {explained.map((layer) => (
            <View key={layer} style={styles.line}>
              <Swatch kind={LAYERS[layer].swatch} />
              <Type variant="caption" maxFontSizeMultiplier={1.2} style={styles.words}>
                {LAYERS[layer].name}: {describeLayer(layer, region)}
              </Type>
            </View>
          ))}
        </View>
      )}
      <View style={styles.foot}>
        <View style={[styles.plate, styles.measures]}>
          <ScoreRamp style={styles.ramp} />
          {mPerPt !== undefined && <ScaleBar mPerPt={mPerPt} />}
        </View>
        <CoastCredit />
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  legend: { alignItems: 'flex-start', gap: SPACE.xs, pointerEvents: 'none' },
  foot: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plate: {
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
    backgroundColor: `${colors.surface}E6`,
  },
  measures: { flexDirection: 'row', gap: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flexShrink: 1 },
  ramp: { width: 92 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.ink },
}));

export default memo(ChartLegend);
