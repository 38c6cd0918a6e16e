import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, RADIUS } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Type from './Type.jsx';

/** @param {{ tabs: { name: string, icon: string }[], activeName: string, onSelect: (name: string) => void }} props */
const TabBar = ({ tabs, activeName, onSelect }) => {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View role="tablist" style={styles.row}>
        {tabs.map(({ name, icon }) => {
          const isActive = name === activeName;
          const tone = isActive ? 'link' : 'muted';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isActive}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View collapsable={false} style={[styles.halo, isActive && styles.activeHalo]}>
                <Icon name={isActive ? icon : `${icon}-outline`} size={24} tone={tone} />
              </View>
              <Type variant={isActive ? 'tag' : 'caption'} tone={tone} maxFontSizeMultiplier={1.4}>
                {name}
              </Type>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.surface },
  row: { ...COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  halo: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  activeHalo: { backgroundColor: colors.highlight },
}));

export default TabBar;
