/** North to south. `bounds` is `[west, south, east, north]` and holds all the region's spots. */
export const REGIONS = {
  tampa_bay: {
    name: 'Tampa Bay',
    reach: 'Anclote Key to Anna Maria',
    bounds: [-82.95, 27.44, -82.33, 28.3],
    mainStationId: '8726520',
  },
  sarasota: {
    name: 'Sarasota',
    reach: 'Cortez to Venice',
    bounds: [-82.82, 27.0, -82.38, 27.54],
    mainStationId: '8726083',
  },
  charlotte_harbor: {
    name: 'Charlotte Harbor',
    reach: 'Lemon Bay to Sanibel',
    bounds: [-82.5, 26.38, -81.72, 27.1],
    mainStationId: '8725541',
  },
  naples: {
    name: 'Naples',
    reach: 'Estero Bay to Chokoloskee',
    bounds: [-82.03, 25.75, -81.3, 26.52],
    mainStationId: '8725110',
  },
};

export const REGION_CODES = Object.keys(REGIONS);

/** The lines between regions follow the water, so that no bay or river is split between two. */
export const regionAt = ({ lat, lon }) => {
  const isBradenRiver = lat > 27.44 && lon > -82.59;
  if (lat >= 27.5 || isBradenRiver) return 'tampa_bay';
  const isMyakkaOrPeace = lon > -82.38;
  if (lat >= 27.045 && !isMyakkaOrPeace) return 'sarasota';
  const isEsteroOrSouth = (lat < 26.469 && lon > -81.985) || (lat < 26.505 && lon > -81.96);
  return isEsteroOrSouth || lat < 26.36 ? 'naples' : 'charlotte_harbor';
};
