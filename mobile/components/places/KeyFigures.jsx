import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import Card from '../ui/Card.jsx';
import Type from '../ui/Type.jsx';

const SIDE_BY_SIDE_PT = 300;

/**
 * The two things to know first about a place, side by side unless the text is large.
 * @param {{ figures: { label: string, value: string | number | null, detail?: string, onPress?: () => void }[] }} props
 */
const KeyFigures = ({ figures }) => {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={[styles.figures, width / fontScale >= SIDE_BY_SIDE_PT && styles.row]}>
      {figures.map(({ label, value, detail, onPress }) => (
        <Card key={label} accessible onPress={onPress} style={styles.figure}>
          <Type variant="detail" tone="muted">
            {label}
          </Type>
          <Type variant="title">{value ?? '–'}</Type>
          {Boolean(detail) && (
            <Type variant="detail" tone="muted">
              {detail}
            </Type>
          )}
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  figures: { gap: SPACE.md },
  row: { flexDirection: 'row' },
  figure: { flexGrow: 1, flexShrink: 1, gap: 0, paddingVertical: SPACE.md, paddingRight: SPACE.sm },
});

export default KeyFigures;
