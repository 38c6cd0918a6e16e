import { formatYears } from '@grassline/rules/wording';
import surveys from '@grassline/chart/generated/surveys.json' with { type: 'json' };

/**
 * The layers that can be turned on. Their keys are stored in preferences, so they never change.
 * A habitat layer's `shown` says what is drawn from each origin of its data.
 */
export const LAYERS = {
  seagrass: {
    name: 'Seagrass',
    swatch: 'continuousGrass',
    shown: { survey: 'Survey outlines', gazetteer: 'Surveyed cover by spot' },
  },
  oysters: {
    name: 'Oyster beds',
    swatch: 'oyster',
    shown: { survey: 'Survey outlines', gazetteer: 'Surveyed acres by spot' },
  },
  reefs: {
    name: 'Artificial reefs',
    swatch: 'reef',
    shown: { survey: 'State inventory', gazetteer: 'State inventory' },
  },
  stations: { name: 'Tide stations', swatch: 'station', hint: 'Tap one for its tide curve' },
  ramps: { name: 'Boat ramps', swatch: 'ramp', hint: 'Public, with lanes, hours and fee' },
  paddle: { name: 'Paddle launches', swatch: 'paddle', hint: 'For kayaks, canoes and boards' },
  catches: { name: 'My catches', swatch: 'catch', hint: 'Only you can see them' },
};

export const NO_SURVEY = 'No survey data in this build';

/** What a layer shows in a region. A blank on the chart must never pass for "none there". */
export const describeLayer = (layer, region, survey = surveys[layer]) => {
  if (!survey) return LAYERS[layer].hint;
  if (survey.unsurveyed_regions.includes(region)) return NO_SURVEY;
  const shown = `${LAYERS[layer].shown[survey.origin]}, ${formatYears(survey.survey_years)}`;
  return survey.partly_surveyed_regions.includes(region)
    ? `${shown}, part of this region only`
    : shown;
};
