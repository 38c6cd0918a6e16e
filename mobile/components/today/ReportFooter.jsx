import { RED_TIDE_URL, SAFETY_NOTICE, STATE_RULES_URL } from '@grassline/rules/wording';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import Type from '../ui/Type.jsx';
import WebLink from '../ui/WebLink.jsx';

const ReportFooter = () => (
  <View>
    <Type variant="detail" tone="muted" isCentered>
      {SAFETY_NOTICE}
    </Type>
    <View style={styles.links}>
      <WebLink label="State fishing rules" url={STATE_RULES_URL} />
      <WebLink label="Red tide status" url={RED_TIDE_URL} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.xl },
});

export default ReportFooter;
