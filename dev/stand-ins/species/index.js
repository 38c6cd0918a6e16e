export const startSpeciesStandIn = async () => ({});
