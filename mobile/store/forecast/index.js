export const forecastSlices = [];
export const listenForForecasts = () => {};
