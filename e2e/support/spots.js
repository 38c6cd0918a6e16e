/** The first Tampa Bay spot that passes a check, since a rebuilt chart may add or drop any one. */
export const findSpot = async (stack, check) => {
  const { features } = await (await fetch(`${stack.address}/spots?region=tampa_bay`)).json();
  return features.map(({ properties }) => properties).find(check);
};
