export const logbookSlices = [];
export const listenForLogbook = () => {};
