import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import Type from '../ui/Type.jsx';
import Picture from './Picture.jsx';

/**
 * A picture that takes whatever height the words leave.
 * @param {{ picture: string, eyebrow: string, title: string, text: string }} props
 */
const StoryPanel = ({ picture, eyebrow, title, text }) => (
  <>
    <View style={styles.frame}>
      <Picture name={picture} style={styles.picture} />
    </View>
    <View style={styles.words}>
      <Type variant="eyebrow" tone="link" isCentered style={styles.eyebrow}>
        {eyebrow}
      </Type>
      <Type variant="display" isHeading isCentered>
        {title}
      </Type>
      <Type tone="muted" isCentered>
        {text}
      </Type>
    </View>
  </>
);

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 140, overflow: 'hidden' },
  // A short screen crops the top, which keeps the lower edge that fades into the page.
  picture: { position: 'absolute', bottom: 0, width: '100%', height: '100%', minHeight: 350 },
  words: { gap: SPACE.sm, paddingTop: SPACE.xs, paddingHorizontal: SPACE.md },
  eyebrow: { fontSize: 14, letterSpacing: 2.5 },
});

export default StoryPanel;
