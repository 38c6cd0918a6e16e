import { speciesName } from '@grassline/rules/species';
import { useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import FishPlate from '../art/FishPlate.jsx';
import Icon from '../ui/Icon.jsx';
import Tappable from '../ui/Tappable.jsx';
import Type from '../ui/Type.jsx';

const FISH_SHARE_OF_WINDOW = 0.23;
const WIDEST_FISH_PT = 130;

const Tile = ({ label, isChosen = false, children, ...rest }) => {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={styles.place} {...rest}>
      <View style={[styles.tile, isChosen && styles.chosen]}>
        {children}
        <View style={styles.name}>
          <Type
            variant="label"
            tone={isChosen ? 'onBlue' : 'ink'}
            isCentered
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Type>
        </View>
      </View>
    </Tappable>
  );
};

/**
 * Species to choose from by their pictures, three to a row.
 *
 * @param {object} props
 * @param {string[]} props.codes
 * @param {string | null} props.chosen
 * @param {(species: string) => void} props.onChoose
 * @param {() => void} [props.onMore] - adds a last tile that leads to the rest
 */
const SpeciesGrid = ({ codes, chosen, onChoose, onMore }) => {
  const styles = useStyles();
  const fishPt = Math.min(WIDEST_FISH_PT, useWindowDimensions().width * FISH_SHARE_OF_WINDOW);
  return (
    <View role="radiogroup" aria-label="Species" style={styles.grid}>
      {codes.map((code) => (
        <Tile
          key={code}
          role="radio"
          aria-checked={code === chosen}
          label={speciesName(code)}
          isChosen={code === chosen}
          onPress={() => onChoose(code)}
        >
          <FishPlate species={code} widthPt={fishPt} />
        </Tile>
      ))}
      {onMore && (
        <Tile label="All species" onPress={onMore}>
          <View style={[styles.more, { height: fishPt / 2 + 2 * SPACE.xs }]}>
            <Icon name="grid-outline" size={26} tone="link" />
          </View>
        </Tile>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  place: { width: '33.33%', padding: 3 },
  tile: { flexGrow: 1, padding: 2, borderRadius: RADIUS.control + 2, backgroundColor: colors.chip },
  chosen: { backgroundColor: colors.blue },
  name: { flexGrow: 1, justifyContent: 'center', paddingVertical: 3 },
  more: { alignItems: 'center', justifyContent: 'center' },
}));

export default SpeciesGrid;
