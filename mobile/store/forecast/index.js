export const forecastSlices = [];
export const listenForForecasts = () => {};
export const forecastMiddleware = [];
