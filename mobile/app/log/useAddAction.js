import { useNavigation } from '@react-navigation/native';
import { useMemberAction } from '../../hooks/useMemberAction.js';
import { KINDS } from './kinds.js';

/** The props of a button that opens a blank editor, by way of Create account for a guest. */
export const useAddAction = (kind, label) => {
  const navigation = useNavigation();
  const asMember = useMemberAction();
  return { label, onPress: () => asMember(() => navigation.navigate(KINDS[kind].editor)) };
};
