import { speciesName } from '@grassline/rules/species';
import { RADIUS, SHADOWS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import FishArt from '../art/FishArt.jsx';
import Tappable from '../ui/Tappable.jsx';
import Type from '../ui/Type.jsx';

/** Floats beside the add button, showing the species that it would log again. */
const SameAgainButton = ({ species, onPress }) => {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={`Same again: ${speciesName(species)}`}
      onPress={onPress}
      style={styles.pill}
    >
      <FishArt species={species} widthPt={48} />
      <Type variant="strong" tone="onAqua" maxFontSizeMultiplier={1.4}>
        Same again
      </Type>
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.aqua,
    ...SHADOWS.floating,
  },
}));

export default SameAgainButton;
