export const createLogbookServices = () => ({});
