// Says which habitat data a build bundles.
import { HABITAT_KINDS } from '@grassline/rules/spots';
import { formatYears } from '@grassline/rules/wording';
import { readHabitatLayer } from '../steps/habitat/layers.js';

const ORIGINS = {
  survey: 'survey outlines',
  gazetteer: 'the gazetteer’s figures (npm run habitat:import adds survey outlines)',
};

for (const kind of HABITAT_KINDS) {
  const { origin, features, survey_years: years } = await readHabitatLayer(kind);
  console.log(
    `Habitat, ${kind}: ${features.length} features of ${formatYears(years)}, from ${ORIGINS[origin]}`,
  );
}
