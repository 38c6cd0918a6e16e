import { StyleSheet, View } from 'react-native';
import Notice from '../../components/ui/Notice.jsx';
import { COLUMN, SPACE } from '../../config/theme.js';
import AdvisoryBanners from '../shared/advisory-banners.jsx';
import { StandingNotice } from '../shared/forecast-standing.jsx';

const LOCATION_NOTICES = {
  searching: { text: 'Finding your location…' },
  denied: { lead: 'Location is off.', text: 'Allow it for Grassline in your phone’s settings.' },
  unavailable: { lead: 'No position yet.', text: 'Check that location is on, and try again.' },
  off_chart: { lead: 'You are off the chart.', text: 'It runs from Port Richey to Chokoloskee.' },
};

/**
 * What the angler should know before trusting the chart. Having no signal is normal on the water,
 * so while there are scores only the title says so.
 *
 * @param {object} props
 * @param {string} props.region
 * @param {ReturnType<import('../../hooks/useForecast.js').useForecast>} props.standing
 * @param {ReturnType<import('./useMyLocation.js').useMyLocation>} props.location
 * @param {(() => void) | null} props.onClearFilters - given when the filters leave no spots
 */
const ChartNotices = ({ region, standing, location, onClearFilters }) => (
  <View style={styles.notices}>
    <AdvisoryBanners region={region} isCompact isSlim />
    {!standing.forecast && <StandingNotice standing={standing} />}
    {location.state && (
      <Notice
        icon="locate-outline"
        aria-live="polite"
        {...LOCATION_NOTICES[location.state]}
        onPress={location.dismiss}
      />
    )}
    {onClearFilters && (
      <Notice
        icon="options-outline"
        lead="No spots match."
        text="Tap to clear the filters."
        onPress={onClearFilters}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  notices: {
    ...COLUMN,
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    pointerEvents: 'box-none',
  },
});

export default ChartNotices;
