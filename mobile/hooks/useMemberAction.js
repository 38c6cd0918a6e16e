import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { selectUserId } from '../store/session/index.js';

// Only the latest interrupted action resumes, however often its button was tapped.
let forgetWaitingAction = () => {};

const runAsMember = (navigation, store, action) => {
  const isMember = () => selectUserId(store.getState()) !== null;
  if (isMember()) return action();

  // The screen listens, not the component, which signing in may well replace.
  forgetWaitingAction();
  forgetWaitingAction = navigation.addListener('focus', () => {
    forgetWaitingAction();
    if (isMember()) action();
  });
  return navigation.navigate('CreateAccount');
};

/**
 * Gives `asMember(action)`, which runs the action at once for a member. A guest goes to Create
 * account first, and the action runs if they come back signed in.
 */
export const useMemberAction = () => {
  const navigation = useNavigation();
  const store = useStore();
  return useCallback((action) => runAsMember(navigation, store, action), [navigation, store]);
};
