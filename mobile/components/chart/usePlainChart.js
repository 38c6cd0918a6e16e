import { weakMapMemoize } from '@reduxjs/toolkit';
import { useLazyValue } from '../../hooks/useLazyValue.js';
import { coastAtlas, regionAtlases } from '../../services/atlases.js';
import { baseChart } from '../../services/chartData.js';
import { lazyValue } from '../../services/lazyValue.js';
import { createSpotSet } from './plan/spotSet.js';

const plainChartOf = weakMapMemoize((lazyAtlas) =>
  lazyValue(async () => {
    const [base, atlas] = await Promise.all([baseChart.load(), lazyAtlas.load()]);
    return { atlas, content: { ...base, spots: createSpotSet(atlas.features) } };
  }),
);

/**
 * An atlas and its ChartContent with no layers on, or null while they load.
 * @param {string} [region] - all four when left out
 */
export const usePlainChart = (region) =>
  useLazyValue(plainChartOf(regionAtlases[region] ?? coastAtlas));
