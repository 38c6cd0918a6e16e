import { formatConfidence } from '@grassline/rules/identification';
import { speciesName } from '@grassline/rules/species';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import FishPlate from '../art/FishPlate.jsx';
import FillBar from '../ui/FillBar.jsx';
import Icon from '../ui/Icon.jsx';
import Tappable from '../ui/Tappable.jsx';
import Type from '../ui/Type.jsx';

export const SUGGESTION_HEIGHT_PT = 62;
const SHORTEST_BAR = 0.04;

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
      <FishPlate species={species} widthPt={56} />
      <View style={styles.grows}>
        <Type variant="strong">{speciesName(species)}</Type>
        <View style={styles.measure}>
          <FillBar share={Math.max(SHORTEST_BAR, confidence)} style={styles.grows} />
          <Type variant="label" tone="muted" style={styles.percent}>
            {formatConfidence(confidence)}
          </Type>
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
    minHeight: SUGGESTION_HEIGHT_PT,
    padding: SPACE.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.link },
  grows: { flex: 1 },
  measure: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  percent: { minWidth: 30, textAlign: 'right' },
}));

export default SuggestionRow;
