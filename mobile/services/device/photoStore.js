export const photoStore = {};
