import { createContext, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';

/** The last refused save, as `{ fields, reveal(view) }`. */
export const RefusalContext = createContext(null);

/**
 * Scrolls its children into view when a save is refused because of `field`.
 * @param {{ field: string }} props
 */
const FormPart = ({ field, children }) => {
  const view = useRef(null);
  const refusal = use(RefusalContext);
  useEffect(() => {
    if (refusal?.fields.includes(field)) refusal.reveal(view.current);
  }, [refusal, field]);
  return (
    <View ref={view} collapsable={false} style={styles.part}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  part: { gap: SPACE.sm, marginVertical: 2 },
});

export default FormPart;
