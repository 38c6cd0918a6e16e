import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Icon from './Icon.jsx';
import Type from './Type.jsx';

/**
 * Figures in two columns.
 * @param {{ tiles: { label: string, value: string, detail?: string, icon?: string }[] }} props
 */
const TileGrid = ({ tiles }) => {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, value, detail, icon }) => (
        <View key={label} accessible style={styles.tile}>
          <View style={styles.head}>
            {icon && <Icon name={icon} size={16} tone="link" />}
            <Type variant="detail" tone="muted" style={styles.label}>
              {label}
            </Type>
          </View>
          <Type variant="title">{value}</Type>
          {Boolean(detail) && (
            <Type variant="detail" tone="muted">
              {detail}
            </Type>
          )}
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tile,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
}));

export default TileGrid;
