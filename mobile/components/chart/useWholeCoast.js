import { useLazyValue } from '../../hooks/useLazyValue.js';
import { coastAtlas } from '../../services/atlases.js';
import { baseChart } from '../../services/chartData.js';
import { lazyValue } from '../../services/lazyValue.js';
import { createSpotSet } from './plan/spotSet.js';

const wholeCoast = lazyValue(async () => {
  const [base, atlas] = await Promise.all([baseChart.load(), coastAtlas.load()]);
  return { atlas, content: { ...base, spots: createSpotSet(atlas.features) } };
});

/** The atlas and ChartContent of all four regions with no layers on, or null while they load. */
export const useWholeCoast = () => useLazyValue(wholeCoast);
