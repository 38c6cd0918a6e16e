import { formatConfidence } from '@grassline/rules/identification';
import { speciesName } from '@grassline/rules/species';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import FishArt from '../art/FishArt.jsx';
import Icon from '../ui/Icon.jsx';
import Tappable from '../ui/Tappable.jsx';
import Type from '../ui/Type.jsx';

/**
 * One species that a photo may show, and how sure the model is of it.
 * @param {{ species: string, confidence: number, isChosen: boolean, onPress: () => void }} props
 */
const SuggestionRow = ({ species, confidence, isChosen, onPress }) => {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${speciesName(species)}, ${formatConfidence(confidence)} sure`}
      onPress={onPress}
      style={[styles.row, isChosen && styles.chosen]}
    >
      <View style={styles.picture}>
        <FishArt species={species} widthPt={64} />
      </View>
      <View style={styles.middle}>
        <View style={styles.words}>
          <Type variant="strong" style={styles.name}>
            {speciesName(species)}
          </Type>
          <Type variant="label" tone="muted">
            {formatConfidence(confidence)}
          </Type>
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${Math.round(confidence * 100)}%` }]} />
        </View>
      </View>
      <Icon
        name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        tone={isChosen ? 'link' : 'fieldBorder'}
      />
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.link },
  picture: { padding: SPACE.xs, borderRadius: RADIUS.control, backgroundColor: colors.shallows },
  middle: { flex: 1, gap: SPACE.xs },
  words: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  name: { flex: 1 },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.chip },
  fill: { height: 6, minWidth: 6, borderRadius: 3, backgroundColor: colors.plotLine },
}));

export default SuggestionRow;
