import { SPOT_TYPES } from '@grassline/rules/spots';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Chip from '../../components/ui/Chip.jsx';
import { ACCESS_OPTIONS } from '../../config/access.js';
import { SPACE } from '../../config/theme.js';

const [SHORE, BOAT, BOTH] = ACCESS_OPTIONS;
const ACCESS_CHIPS = [{ ...BOTH, label: 'All' }, SHORE, BOAT];

/** The types that each kind of angler can reach, the most asked-for first. */
const TYPES_BY_ACCESS = {
  both: ['pier', 'flat', 'pass', 'bridge', 'shoreline', 'reef', 'jetty'],
  shore: ['pier', 'bridge', 'shoreline', 'jetty'],
  boat: ['flat', 'pass', 'reef', 'bridge', 'shoreline', 'jetty'],
};

/**
 * The quick filters over the chart. Choosing a type is a search, as in a map app: it shows that
 * type alone and calls `onSearch`, which brings up the best of them.
 */
const FilterChips = ({ filters: { access, types }, onChange, onSearch }) => {
  const chooseAccess = (chosen) =>
    onChange({
      access: chosen,
      types: types.filter((type) => TYPES_BY_ACCESS[chosen].includes(type)),
    });
  const chooseType = (type) => {
    if (types.includes(type)) return onChange({ types: types.filter((other) => other !== type) });
    onChange({ types: [type] });
    return onSearch();
  };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.padded]}
    >
      <View role="radiogroup" aria-label="Access" style={styles.row}>
        {ACCESS_CHIPS.map(({ value, label, icon }) => (
          <Chip
            key={value}
            isFloating
            role="radio"
            label={label}
            icon={icon}
            isSelected={value === access}
            onPress={() => chooseAccess(value)}
          />
        ))}
      </View>
      {TYPES_BY_ACCESS[access].map((type) => (
        <Chip
          key={type}
          isFloating
          role="checkbox"
          label={SPOT_TYPES[type].plural}
          isSelected={types.includes(type)}
          onPress={() => chooseType(type)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  row: { flexDirection: 'row', gap: 6 },
  padded: { paddingVertical: 2, paddingHorizontal: SPACE.sm },
});

export default memo(FilterChips);
