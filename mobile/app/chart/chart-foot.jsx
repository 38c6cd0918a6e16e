import { REGIONS } from '@grassline/rules/regions';
import { useWindowDimensions, View } from 'react-native';
import CoastCredit from '../../components/chart/CoastCredit.jsx';
import Chip from '../../components/ui/Chip.jsx';
import { RADIUS, SHADOWS } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import RankedList from './ranked-list.jsx';

const PANEL_SHARE_OF_WINDOW = 0.43;

/** The ranked list over the lower part of a phone's chart. Takes RankedList's props. */
export const ListPanel = (props) => {
  const styles = useStyles();
  const height = useWindowDimensions().height * PANEL_SHARE_OF_WINDOW;
  return (
    <>
      <CoastCredit style={styles.credit} />
      <View style={[styles.panel, { height }]}>
        <RankedList {...props} />
      </View>
    </>
  );
};

/** Offers the region that the chart was panned into. A pan alone never changes the angler's own. */
export const NextRegionChip = ({ region, onVisit }) => (
  <View style={useStyles().offer}>
    <Chip
      isFloating
      isSelected
      icon="swap-vertical"
      label={`Show ${REGIONS[region].name} spots`}
      onPress={() => onVisit(region)}
    />
  </View>
);

const useStyles = themedStyles((colors) => ({
  credit: { alignSelf: 'flex-end', flexShrink: 0 },
  offer: { alignSelf: 'center' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
}));
