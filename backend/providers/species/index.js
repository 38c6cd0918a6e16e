export const createSpeciesIdentifier = () => ({});
