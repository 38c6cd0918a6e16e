import { speciesName } from '@grassline/rules/species';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import { formatInches } from '../../wording/logWords.js';
import FishPlate from '../art/FishPlate.jsx';
import Seagrass from '../art/Seagrass.jsx';
import ChipRow from '../ui/ChipRow.jsx';
import IconButton from '../ui/IconButton.jsx';
import Overlay from '../ui/Overlay.jsx';
import Tag from '../ui/Tag.jsx';
import Tappable from '../ui/Tappable.jsx';
import Type from '../ui/Type.jsx';
import PhotoFrame from './PhotoFrame.jsx';

const Photo = ({ uri, label }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const close = () => setIsEnlarged(false);
  return (
    <>
      <Tappable aria-label="Enlarge photo" onPress={() => setIsEnlarged(true)}>
        <PhotoFrame uri={uri} label={label} style={styles.photo} />
      </Tappable>
      <Overlay isOpen={isEnlarged} label={label} onClose={close}>
        <PhotoFrame uri={uri} label={label} style={[styles.enlarged, { paddingTop: insets.top }]}>
          <IconButton isFloating icon="close" label="Close" onPress={close} style={styles.close} />
        </PhotoFrame>
      </Overlay>
    </>
  );
};

/**
 * The top of a catch's page: its photo or its species drawn, then what it was.
 * @param {{ fish: object, photoUri: string | null, when: string, isBest: boolean }} props
 */
const CatchPortrait = ({ fish, photoUri, when, isBest }) => {
  const styles = useStyles();
  const name = speciesName(fish.species);
  return (
    <View style={styles.portrait}>
      {photoUri ? (
        <Photo uri={photoUri} label={`Photo: ${name}`} />
      ) : (
        <FishPlate
          species={fish.species}
          widthPt={290}
          style={[styles.drawing, fish.photo_name && styles.photo]}
        >
          <Seagrass />
        </FishPlate>
      )}
      <View style={styles.caption}>
        <View style={styles.headline}>
          <Type variant="heading" isHeading style={styles.name}>
            {name}
          </Type>
          {Boolean(fish.length_in) && (
            <Type variant="heading" tone="link">
              {formatInches(fish.length_in)}
            </Type>
          )}
        </View>
        <Type tone="muted">{when}</Type>
        <ChipRow>
          {isBest && <Tag label="Personal best" icon="trophy" tone="warning" />}
          {fish.released ? <Tag label="Released" tone="success" /> : <Tag label="Kept" />}
          {fish.species_source === 'ai' && (
            <Tag label="Named by photo ID" icon="sparkles" tone="link" />
          )}
          {fish.sync_status === 'local' && (
            <Tag label="Waiting to sync" icon="cloud-upload-outline" />
          )}
        </ChipRow>
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  portrait: { backgroundColor: colors.surface },
  photo: { height: 280 },
  drawing: { height: 200, paddingBottom: 40, borderRadius: 0 },
  enlarged: { flex: 1, alignItems: 'flex-end' },
  close: { margin: SPACE.lg },
  caption: { ...COLUMN, gap: SPACE.xs, padding: SPACE.lg },
  headline: { flexDirection: 'row', gap: SPACE.md },
  name: { flex: 1 },
}));

export default CatchPortrait;
