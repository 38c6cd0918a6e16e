import { createAdvisories } from './advisories.js';
import { createArchive } from './archive.js';
import { chart } from './chart.js';
import { createFeedAnswers } from './feedAnswers.js';
import { createForecast } from './forecast.js';
import { createWeather } from './weather.js';

export const createForecastServices = (context) => {
  const archive = createArchive(context);
  const feedAnswers = createFeedAnswers(context);
  return {
    chart,
    weather: createWeather(context, { archive, feedAnswers }),
    advisories: createAdvisories(context, { feedAnswers }),
    forecast: createForecast(context, { archive }),
  };
};
