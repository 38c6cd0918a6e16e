import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme.js';

const HEIGHT_PT = 8;

/** A bar filled to `share`, from 0 to 1. The figure belongs beside it. */
const FillBar = ({ share, style }) => {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${share * 100}%` }]} />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  track: { height: HEIGHT_PT, borderRadius: HEIGHT_PT / 2, backgroundColor: colors.rule },
  fill: { height: HEIGHT_PT, borderRadius: HEIGHT_PT / 2, backgroundColor: colors.plotLine },
}));

export default FillBar;
