import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { SchemeContext } from '../../hooks/useTheme.js';
import FishArt from './FishArt.jsx';

// Lighter than the chart's water at night, or a cobia would vanish into it.
const WATER = { light: '#D6EDF7', dark: '#3D6E89' };

/**
 * A species on a patch of water. Its children lie over it.
 * @param {{ species: string, widthPt: number }} props - the width of the fish
 */
const FishPlate = ({ species, widthPt, style, children }) => (
  <View style={[styles.plate, { backgroundColor: WATER[use(SchemeContext)] }, style]}>
    <FishArt species={species} widthPt={widthPt} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
});

export default FishPlate;
