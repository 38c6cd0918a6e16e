const ENTRY_SCREENS = ['CreateAccount', 'LogIn', 'MailCode', 'MailLink', 'NewPassword'];

/**
 * Closes every open screen with one of these names, and opens the `next` routes in their place.
 * @param {object} navigation - the container's
 */
export const leaveScreens = (navigation, names, next = []) => {
  const state = navigation.getRootState();
  const staying = state.routes.filter(({ name }) => !names.includes(name));
  if (staying.length === state.routes.length && next.length === 0) return;
  const routes = [...staying, ...next];
  navigation.resetRoot({ ...state, routes, index: routes.length - 1 });
};

/** Returns someone who has signed in to where they were, by way of a new password if one is due. */
export const leaveEntry = (navigation, { asksPassword }) =>
  leaveScreens(
    navigation,
    ENTRY_SCREENS,
    asksPassword ? [{ name: 'NewPassword', params: { after: 'mail' } }] : [],
  );
