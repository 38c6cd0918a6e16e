import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../hooks/useTheme.js';

/**
 * An Ionicons glyph. It is hidden from screen readers, so the control around it carries the label.
 * @param {{ name: string, size?: number, tone?: string }} props - `tone` names a palette colour
 */
const Icon = ({ name, size = 20, tone = 'ink', style }) => (
  <Ionicons aria-hidden name={name} size={size} color={useColors()[tone]} style={style} />
);

export default Icon;
