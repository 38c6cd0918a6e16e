/** The properties of a region's spots, as the server lists them. */
export const spotsOf = async (page, region = 'tampa_bay') => {
  const { features } = await (await page.request.get(`/spots?region=${region}`)).json();
  return features.map(({ properties }) => properties);
};

/** The first Tampa Bay spot that passes a check, since a rebuilt chart may add or drop any one. */
export const findSpot = async (page, check) => (await spotsOf(page)).find(check);
