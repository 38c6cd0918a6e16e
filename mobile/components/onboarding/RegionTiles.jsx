import { REGION_CODES, REGIONS } from '@grassline/rules/regions';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Icon from '../ui/Icon.jsx';
import Tappable from '../ui/Tappable.jsx';
import Type from '../ui/Type.jsx';
import Picture from './Picture.jsx';

const ROWS = [REGION_CODES.slice(0, 2), REGION_CODES.slice(2)];

const RegionTile = ({ region, isChosen, onPress }) => {
  const styles = useStyles();
  const { name, reach } = REGIONS[region];
  return (
    <Tappable
      role="radio"
      aria-label={`${name}, ${reach}`}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.tile, isChosen && styles.chosen]}
    >
      <View style={styles.frame}>
        <Picture name={region} style={styles.picture} />
        {isChosen && (
          <View style={styles.tick}>
            <Icon name="checkmark" size={16} tone="onBlue" />
          </View>
        )}
      </View>
      <Type variant="label" tone={isChosen ? 'onBlue' : 'ink'} isCentered style={styles.name}>
        {name}
      </Type>
    </Tappable>
  );
};

/** The four regions, each under a picture of its coast that grows to fill the space. */
const RegionTiles = ({ value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Region" style={styles.grid}>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((region) => (
            <RegionTile
              key={region}
              region={region}
              isChosen={region === value}
              onPress={() => onChange(region)}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  grid: { flexGrow: 1, gap: SPACE.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACE.sm },
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.rule,
    borderRadius: RADIUS.card,
    backgroundColor: colors.chip,
  },
  chosen: { borderColor: colors.blue, backgroundColor: colors.blue },
  frame: { flexGrow: 1, minHeight: 40 },
  picture: { position: 'absolute', width: '100%', height: '100%' },
  tick: {
    alignSelf: 'flex-end',
    margin: 6,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.blue,
  },
  name: { padding: SPACE.xs },
}));

export default RegionTiles;
