// Says which habitat data a build bundles.
import { readHabitatLayer } from '../steps/habitat/layers.js';

const ORIGINS = {
  survey: 'survey outlines',
  gazetteer: 'the gazetteer’s figures (npm run habitat:import adds survey outlines)',
};

for (const kind of ['seagrass', 'oyster', 'artificial_reef']) {
  const { origin, features, survey_years: years } = await readHabitatLayer(kind);
  console.log(
    `Habitat, ${kind}: ${features.length} features of ${[...new Set(years)].join('–')}, from ${ORIGINS[origin]}`,
  );
}
