import { createAdvisoryService } from './advisories.js';
import { createArchive } from './archive.js';
import { chartService } from './chart.js';
import { createFeedAnswers } from './feedAnswers.js';
import { createForecastService } from './forecast.js';
import { createWeatherService } from './weather.js';

export const createForecastServices = (context) => {
  const archive = createArchive(context);
  const feedAnswers = createFeedAnswers(context);
  return {
    chart: chartService,
    weather: createWeatherService(context, { archive, feedAnswers }),
    advisories: createAdvisoryService(context, feedAnswers),
    forecast: createForecastService(context, archive),
  };
};
