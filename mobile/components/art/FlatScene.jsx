import { View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import FishArt from './FishArt.jsx';
import Seagrass from './Seagrass.jsx';

const SCHOOL = [
  { species: 'trout', widthPt: 96, left: 22, top: 12 },
  { species: 'snook', widthPt: 124, left: 130, top: 18 },
  { species: 'redfish', widthPt: 168, left: 30, top: 56 },
];

/** A snook, a redfish and a seatrout over a grass flat. */
const FlatScene = () => {
  const styles = useStyles();
  return (
    <View style={styles.water}>
      {SCHOOL.map(({ species, widthPt, ...place }) => (
        <View key={species} style={[styles.fish, place]}>
          <FishArt species={species} widthPt={widthPt} />
        </View>
      ))}
      <Seagrass />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  water: {
    width: 272,
    height: 168,
    marginBottom: SPACE.sm,
    overflow: 'hidden',
    borderRadius: 28,
    backgroundColor: colors.shallows,
  },
  fish: { position: 'absolute' },
}));

export default FlatScene;
