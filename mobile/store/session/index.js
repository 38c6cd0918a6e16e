export const sessionSlices = [];
export const listenForSession = () => {};
export const restoreSession = () => async () => {};
export const selectUser = () => null;
export const selectUserId = () => null;
export const selectPlan = () => 'guest';
export const selectHasPro = () => false;
