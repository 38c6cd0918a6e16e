import { View } from 'react-native';
import { COLUMN, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Tappable from '../ui/Tappable.jsx';
import Type from '../ui/Type.jsx';

/**
 * Tabs that continue the title bar above them.
 * @param {{ sections: { key: string, label: string }[], activeKey: string, onSelect: (key: string) => void }} props
 */
const SectionTabs = ({ sections, activeKey, onSelect }) => {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {sections.map(({ key, label }) => (
          <Tappable
            key={key}
            role="tab"
            aria-selected={key === activeKey}
            onPress={() => onSelect(key)}
            style={[styles.tab, key === activeKey && styles.active]}
          >
            <Type
              variant="label"
              tone={key === activeKey ? 'link' : 'muted'}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Type>
          </Tappable>
        ))}
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: {
    marginTop: -1,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
    backgroundColor: colors.surface,
  },
  tabs: { ...COLUMN, flexDirection: 'row', paddingHorizontal: SPACE.xs },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: colors.surface,
  },
  active: { borderBottomColor: colors.plotLine },
}));

export default SectionTabs;
