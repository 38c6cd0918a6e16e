import { floatingOn, TARGET_PT } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';

/**
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label - read out in place of the icon
 * @param {boolean} [props.isFloating] - a raised disc, for use over the chart or a photo
 */
const IconButton = ({ icon, label, tone = 'ink', isFloating = false, style, ...rest }) => {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, isFloating && styles.floating, style]}
      {...rest}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  button: {
    width: TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TARGET_PT / 2,
  },
  floating: floatingOn(colors),
}));

export default IconButton;
