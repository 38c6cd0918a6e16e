import { Linking, StyleSheet } from 'react-native';
import { SPACE } from '../../config/theme.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Type from './Type.jsx';

/** @param {{ label: string, url: string }} props - opens in the phone's browser */
const WebLink = ({ label, url, style }) => (
  <Tappable role="link" onPress={() => Linking.openURL(url)} style={[styles.link, style]}>
    <Type variant="label" tone="link" style={styles.label}>
      {label}
    </Type>
    <Icon name="open-outline" size={16} tone="link" />
  </Tappable>
);

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flexShrink: 1 },
});

export default WebLink;
