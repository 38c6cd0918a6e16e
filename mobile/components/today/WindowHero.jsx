import { joinFacts } from '@grassline/rules/wording';
import { View } from 'react-native';
import { RADIUS, SHADOWS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import { describeSpan, spanOf } from '../../wording/timeWords.js';
import DeepWater from '../ui/DeepWater.jsx';
import Icon from '../ui/Icon.jsx';
import Notice from '../ui/Notice.jsx';
import ScoreBadge from '../ui/ScoreBadge.jsx';
import Tag from '../ui/Tag.jsx';
import Type from '../ui/Type.jsx';

const OtherWindow = ({ label, window }) => {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.other]}>
      <View style={styles.fill}>
        <Type variant="detail" tone="onBlue">
          {label}
        </Type>
        <Type variant="title" tone="onBlue">
          {describeSpan(spanOf(window))}
        </Type>
        {Boolean(window.caution) && (
          <Type variant="label" tone="onBlue">
            {window.caution}
          </Type>
        )}
      </View>
      <ScoreBadge score={window.score} />
    </View>
  );
};

/**
 * The day's best two hours.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {import('@grassline/rules/report').ReportWindow} props.window
 * @param {string} props.basis - which spots it rests on
 * @param {string} [props.timing] - `On now` or `Passed`
 * @param {boolean} props.isSample
 * @param {{ label: string, window: object }[]} props.others - for those who can't make this one
 */
const WindowHero = ({ label, window, basis, timing, isSample, others }) => {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <DeepWater />
      <View style={styles.labels}>
        <Type variant="eyebrow" tone="onBlue" isHeading style={styles.label}>
          {label}
        </Type>
        {Boolean(timing) && <Tag label={timing} />}
      </View>
      <View style={styles.row}>
        <Type
          variant="display"
          tone="onBlue"
          maxFontSizeMultiplier={1.2}
          style={[styles.fill, styles.hours]}
        >
          {describeSpan(spanOf(window))}
        </Type>
        <ScoreBadge score={window.score} sizePt={52} />
      </View>
      <Type tone="onBlue">{window.why}</Type>
      {Boolean(window.caution) && <Notice kind="warning" text={window.caution} />}
      <View style={styles.basis}>
        <Icon name="location-outline" size={16} tone="onBlue" />
        <Type variant="detail" tone="onBlue" style={styles.fill}>
          {joinFacts([basis, isSample && 'Sample'])}
        </Type>
      </View>
      {others.map((other) => (
        <OtherWindow key={other.label} {...other} />
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  hero: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.deepBlue,
    ...SHADOWS.card,
  },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  label: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  fill: { flex: 1 },
  hours: { fontSize: 32, lineHeight: 38 },
  basis: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  other: { paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: `${colors.onBlue}40` },
}));

export default WindowHero;
