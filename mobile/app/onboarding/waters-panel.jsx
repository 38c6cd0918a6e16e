import { SAFETY_NOTICE } from '@grassline/rules/wording';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import RegionTiles from '../../components/onboarding/RegionTiles.jsx';
import FieldFrame from '../../components/ui/FieldFrame.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Segments from '../../components/ui/Segments.jsx';
import Type from '../../components/ui/Type.jsx';
import { ACCESS_OPTIONS } from '../../config/access.js';
import { SPACE } from '../../config/theme.js';

/** The last panel: the region, shore or boat, and the safety notice. */
const WatersPanel = ({ preferences, gapPt, onChange }) => (
  <View style={[styles.panel, { gap: gapPt, paddingTop: useSafeAreaInsets().top + 1.5 * gapPt }]}>
    <Type variant="display" isHeading isCentered>
      Where do you fish?
    </Type>
    <RegionTiles value={preferences.region} onChange={(region) => onChange({ region })} />
    <FieldFrame label="Shore, boat or both?">
      <Segments
        label="Shore, boat or both?"
        options={ACCESS_OPTIONS}
        value={preferences.access}
        onChange={(access) => onChange({ access })}
      />
    </FieldFrame>
    <Notice kind="warning" text={SAFETY_NOTICE} />
  </View>
);

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingHorizontal: SPACE.lg },
});

export default WatersPanel;
