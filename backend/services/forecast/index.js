export const createForecastServices = () => ({});
