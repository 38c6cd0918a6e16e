/** The lines between regions follow the water, so that no bay or river is split between two. */
export const regionAt = ({ lat, lon }) => {
  const isBradenRiver = lat > 27.44 && lon > -82.59;
  if (lat >= 27.5 || isBradenRiver) return 'tampa_bay';
  const isMyakkaOrPeace = lon > -82.38;
  if (lat >= 27.045 && !isMyakkaOrPeace) return 'sarasota';
  const isEsteroOrSouth = (lat < 26.469 && lon > -81.985) || (lat < 26.505 && lon > -81.96);
  return isEsteroOrSouth || lat < 26.36 ? 'naples' : 'charlotte_harbor';
};
