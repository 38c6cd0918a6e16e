import { use } from 'react';
import { CHART_COLORS } from '../../config/chartColors.js';
import { SchemeContext } from '../../hooks/useTheme.js';

export const useChartColors = () => CHART_COLORS[use(SchemeContext)];
