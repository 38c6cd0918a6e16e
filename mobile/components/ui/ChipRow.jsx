import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';

/** Chips that wrap on to as many lines as they need. Takes View's props. */
const ChipRow = ({ style, ...rest }) => <View style={[styles.row, style]} {...rest} />;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
});

export default ChipRow;
