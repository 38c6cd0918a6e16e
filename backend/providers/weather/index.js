export const createWeatherFeed = () => ({});
