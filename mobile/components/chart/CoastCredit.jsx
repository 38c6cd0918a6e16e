import { SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Type from '../ui/Type.jsx';

/** The coastline's licence asks for this wherever the coast is shown. */
const CoastCredit = ({ style }) => (
  <Type variant="caption" tone="muted" allowFontScaling={false} style={[useStyles().credit, style]}>
    © OpenStreetMap
  </Type>
);

const useStyles = themedStyles((colors) => ({
  credit: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.xs,
    backgroundColor: `${colors.surface}CC`,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: 'none',
  },
}));

export default CoastCredit;
