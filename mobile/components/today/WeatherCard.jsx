import { formatWind, joinFacts } from '@grassline/rules/wording';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import { describeAir, describeChance, describeGusts } from '../../wording/weatherWords.js';
import Card from '../ui/Card.jsx';
import Icon from '../ui/Icon.jsx';
import Story from '../ui/Story.jsx';
import Tag from '../ui/Tag.jsx';
import Type from '../ui/Type.jsx';

/** Points the way that the wind is going. */
const WindArrow = ({ fromDeg }) => (
  <View style={[useStyles().arrow, { transform: [{ rotate: `${fromDeg ?? 0}deg` }] }]}>
    <Icon name={fromDeg === null ? 'remove' : 'arrow-down'} size={18} tone="link" />
  </View>
);

const PartOfDay = ({ part }) => {
  const styles = useStyles();
  const extras = joinFacts([
    describeGusts(part),
    describeChance('Rain', part.rain_pct),
    describeChance('Thunder', part.thunder_pct),
  ]);
  return (
    <View accessible style={styles.part}>
      <View style={styles.line}>
        <Type variant="detail" tone="muted" style={styles.fill}>
          {part.name}
        </Type>
        <Type variant="label">{describeAir(part)}</Type>
      </View>
      <View style={styles.line}>
        <WindArrow fromDeg={part.wind_dir_deg} />
        <Type variant="strong" style={styles.fill}>
          {formatWind(part)}
        </Type>
      </View>
      {Boolean(extras) && (
        <Type variant="caption" tone="muted">
          {extras}
        </Type>
      )}
    </View>
  );
};

/** @param {{ story: string, parts: import('@grassline/rules/report').DayPart[], isSample: boolean }} props */
const WeatherCard = ({ story, parts, isSample }) => {
  const styles = useStyles();
  return (
    <Card title="Wind and weather" aside={isSample && <Tag label="Sample" />}>
      <Story text={story} />
      {parts.some((part) => part.wind_mph !== null || part.air_f !== null) && (
        <View style={styles.parts}>
          {parts.map((part) => (
            <PartOfDay key={part.name} part={part} />
          ))}
        </View>
      )}
    </Card>
  );
};

const useStyles = themedStyles((colors) => ({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  part: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tile,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  arrow: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.highlight,
  },
}));

export default WeatherCard;
