import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import Type from './Type.jsx';

/**
 * Puts a label over any control, and its error or hint beneath.
 * @param {{ label: string, hint?: string, error?: string }} props
 */
const FieldFrame = ({ label, hint, error, children }) => {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.frame}>
      <Type variant="label">{label}</Type>
      {children}
      {Boolean(error) && (
        <Type role="alert" variant="label" tone="error">
          {error}
        </Type>
      )}
      {Boolean(hint && !error) && (
        <Type variant="detail" tone="muted">
          {hint}
        </Type>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: 6 },
});

export default FieldFrame;
