import { clamp } from 'es-toolkit/math/clamp';
import { useWindowDimensions } from 'react-native';
import { SPACE, TARGET_PT } from '../config/theme.js';

const WEEK_PT = 7 * TARGET_PT;

/** The style that lets seven targets in a row spread into the margins of a narrow phone. */
export const useWeekMargin = () => {
  const sparePt = useWindowDimensions().width - 2 * SPACE.lg - WEEK_PT;
  return { marginHorizontal: clamp(sparePt / 2, -SPACE.lg, 0) };
};
