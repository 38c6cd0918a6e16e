import { CommonActions } from '@react-navigation/native';

const ENTRY_SCREENS = ['CreateAccount', 'LogIn', 'MailCode', 'MailLink', 'NewPassword'];

/** Closes every open screen with one of these names, and opens the `next` routes in their place. */
export const leaveScreens = (navigation, names, next = []) =>
  navigation.dispatch((state) => {
    const routes = [...state.routes.filter(({ name }) => !names.includes(name)), ...next];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });

/** Returns someone who has signed in to where they were, by way of a new password if one is due. */
export const leaveEntry = (navigation, { asksPassword = false } = {}) =>
  leaveScreens(
    navigation,
    ENTRY_SCREENS,
    asksPassword ? [{ name: 'NewPassword', params: { after: 'mail' } }] : [],
  );
