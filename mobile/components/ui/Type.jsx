import { createContext, use } from 'react';
import { Text } from 'react-native';
import { TYPE } from '../../config/theme.js';
import { useColors } from '../../hooks/useTheme.js';

const HEADING_LEVELS = { display: 1, heading: 1, title: 1, cardTitle: 2 };
export const LARGEST_TEXT_SCALE = 2;

/** How far the phone's text size may enlarge the text inside. Bars have less room than pages. */
export const TextScaleContext = createContext(LARGEST_TEXT_SCALE);

/**
 * All of the app's text.
 *
 * @param {object} props
 * @param {keyof TYPE} [props.variant]
 * @param {string} [props.tone] - a colour's name in the palette
 * @param {boolean} [props.isHeading] - announces it as a heading
 */
const Type = ({
  variant = 'body',
  tone = 'ink',
  isHeading = false,
  isCentered = false,
  style,
  ...rest
}) => {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={use(TextScaleContext)}
      {...(isHeading && { role: 'heading', 'aria-level': HEADING_LEVELS[variant] ?? 2 })}
      style={[TYPE[variant], { color: colors[tone] }, isCentered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
};

export default Type;
