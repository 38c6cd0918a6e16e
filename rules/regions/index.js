/** North to south. `bounds` is `[west, south, east, north]` and holds all the region's spots. */
export const REGIONS = {
  tampa_bay: {
    name: 'Tampa Bay',
    reach: 'Port Richey to Anna Maria',
    bounds: [-82.87, 27.45, -82.37, 28.31],
    mainStationId: '8726520',
  },
  sarasota: {
    name: 'Sarasota',
    reach: 'Cortez to Venice',
    bounds: [-82.8, 27.03, -82.42, 27.52],
    mainStationId: '8726083',
  },
  charlotte_harbor: {
    name: 'Charlotte Harbor',
    reach: 'Lemon Bay to Sanibel',
    bounds: [-82.45, 26.4, -81.77, 27.06],
    mainStationId: '8725541',
  },
  naples: {
    name: 'Naples',
    reach: 'Estero Bay to Chokoloskee',
    bounds: [-81.99, 25.74, -81.3, 26.5],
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
