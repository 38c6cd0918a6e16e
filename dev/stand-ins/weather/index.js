export const startWeatherStandIn = async () => ({});
