import { speciesName } from '@grassline/rules/species';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import { formatInches } from '../../wording/logWords.js';
import FishPlate from '../art/FishPlate.jsx';
import Icon from '../ui/Icon.jsx';
import Tappable from '../ui/Tappable.jsx';
import Type from '../ui/Type.jsx';
import ConditionsLine from './ConditionsLine.jsx';
import OwnPhoto from './OwnPhoto.jsx';

const NARROW_PT = 375;

const Mark = ({ icon, label, tone, style }) => (
  <View role="img" aria-label={label} style={style}>
    <Icon name={icon} size={16} tone={tone} />
  </View>
);

/**
 * A catch in a list. Every line is cut to fit, so that all rows are the same height.
 *
 * @param {object} props
 * @param {object} props.fish
 * @param {string | null} props.photoUri - with none, the species is drawn
 * @param {string} props.when
 * @param {string} [props.where]
 * @param {boolean} [props.isBest] - the angler's longest of its species
 */
const CatchSummary = ({ fish, photoUri, when, where, isBest = false, style, onPress }) => {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_PT;
  return (
    <Tappable onPress={onPress} style={[styles.summary, style]}>
      <FishPlate species={fish.species} widthPt={isNarrow ? 68 : 96}>
        {photoUri && (
          <OwnPhoto source={photoUri} accessibilityLabel="Photo" style={StyleSheet.absoluteFill} />
        )}
        {isBest && (
          <Mark icon="trophy" label="Personal best" tone="warning" style={styles.trophy} />
        )}
      </FishPlate>
      <View style={styles.words}>
        <View style={styles.line}>
          <Type variant="cardTitle" numberOfLines={1} style={styles.fill}>
            {speciesName(fish.species)}
          </Type>
          {Boolean(fish.length_in) && (
            <Type variant="strong" tone="link">
              {formatInches(fish.length_in)}
            </Type>
          )}
        </View>
        {where !== undefined && (
          <Type variant="label" numberOfLines={1}>
            {where}
          </Type>
        )}
        <View style={styles.line}>
          <Type variant="detail" tone="muted" numberOfLines={1} style={styles.fill}>
            {when}
          </Type>
          {fish.sync_status === 'local' && (
            <Mark icon="cloud-upload-outline" label="Waiting to sync" tone="muted" />
          )}
        </View>
        <ConditionsLine fish={fish} isNarrow={isNarrow} />
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  summary: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  fill: { flex: 1 },
  trophy: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: SPACE.xs,
    borderBottomRightRadius: RADIUS.control,
    backgroundColor: colors.warningGround,
  },
}));

export default CatchSummary;
