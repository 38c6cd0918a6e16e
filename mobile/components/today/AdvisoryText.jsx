import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import Type from '../ui/Type.jsx';

/** @param {{ advisory: import('@grassline/rules/advisories').Advisory }} props */
const AdvisoryText = ({ advisory: { headline, description, instruction, area } }) => (
  <View style={styles.text}>
    <Type variant="strong">{headline}</Type>
    {Boolean(description) && <Type selectable>{description}</Type>}
    {Boolean(instruction) && <Type variant="strong">{instruction}</Type>}
    <Type variant="detail" tone="muted">
      {area}
    </Type>
  </View>
);

const styles = StyleSheet.create({
  text: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});

export default AdvisoryText;
