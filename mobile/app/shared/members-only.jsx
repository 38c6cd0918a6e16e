import { useSelector } from 'react-redux';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Page from '../../components/ui/Page.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import { selectUser } from '../../store/session/index.js';

/**
 * Marks a screen as a member's own. It is handed `user`, closes when the session ends, and asks a
 * guest who arrives by its address to sign in.
 */
export const forMembers = ({ component: Screen, ...screen }) => {
  const MembersOnly = ({ navigation, route }) => {
    const user = useSelector(selectUser);
    if (user) return <Screen key={user.id} navigation={navigation} route={route} user={user} />;
    return (
      <Page title={screen.title} onBack={navigation.goBack}>
        <EmptyState
          icon="person-outline"
          title="Sign in first"
          hint="This screen belongs to your account."
        >
          <TapButton isPill label="Sign in" onPress={() => navigation.navigate('LogIn')} />
          <TapButton
            variant="plain"
            label="Create account"
            onPress={() => navigation.navigate('CreateAccount')}
          />
        </EmptyState>
      </Page>
    );
  };
  return { ...screen, component: MembersOnly, isForMembers: true };
};
