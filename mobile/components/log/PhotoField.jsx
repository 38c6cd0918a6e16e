import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Icon from '../ui/Icon.jsx';
import IconButton from '../ui/IconButton.jsx';
import Notice from '../ui/Notice.jsx';
import Tappable from '../ui/Tappable.jsx';
import Type from '../ui/Type.jsx';
import PhotoFrame from './PhotoFrame.jsx';

const CAMERA = { source: 'camera', icon: 'camera-outline', label: 'Take photo' };
const LIBRARY = { source: 'library', icon: 'images-outline', label: 'Choose photo' };

/**
 * @param {object} props
 * @param {boolean} props.hasPhoto
 * @param {string | null} props.uri
 * @param {boolean} props.offersCamera
 * @param {string | null} props.problem
 * @param {(source: 'camera' | 'library') => void} props.onPick
 * @param {() => void} props.onRemove
 */
const PhotoField = ({ hasPhoto, uri, offersCamera, problem, onPick, onRemove }) => {
  const styles = useStyles();
  const sources = offersCamera ? [CAMERA, LIBRARY] : [LIBRARY];
  return (
    <>
      {hasPhoto ? (
        <PhotoFrame uri={uri} label="Photo of this catch" style={styles.photo}>
          {sources.map(({ source, ...button }) => (
            <IconButton key={source} isFloating {...button} onPress={() => onPick(source)} />
          ))}
          <IconButton isFloating icon="trash-outline" label="Remove photo" onPress={onRemove} />
        </PhotoFrame>
      ) : (
        <View style={styles.sources}>
          {sources.map(({ source, icon, label }) => (
            <Tappable key={source} onPress={() => onPick(source)} style={styles.source}>
              <Icon name={icon} size={26} tone="link" />
              <Type variant="label" tone="link" isCentered>
                {label}
              </Type>
            </Tappable>
          ))}
        </View>
      )}
      {problem && <Notice role="alert" kind="warning" text={problem} />}
    </>
  );
};

const useStyles = themedStyles((colors) => ({
  photo: {
    height: 200,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  sources: { flexDirection: 'row', gap: SPACE.sm },
  source: {
    flex: 1,
    alignItems: 'center',
    padding: SPACE.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.field,
  },
}));

export default PhotoField;
