import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import PlanSummary from '../../components/account/PlanSummary.jsx';
import Notice from '../../components/ui/Notice.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import TaskRow from '../../components/ui/TaskRow.jsx';
import { selectPlan, selectTrialDaysLeft, selectUser } from '../../store/session/slice.js';
import { useSubscription } from '../account/useSubscription.js';

const StoreRows = () => {
  const { run, busyWith, notice } = useSubscription();
  return (
    <>
      <TaskRow
        icon="refresh-outline"
        title="Restore purchases"
        isBusy={busyWith === 'restore'}
        onPress={() => run('restore')}
      />
      <TaskRow
        icon="card-outline"
        title="Manage subscription"
        isBusy={busyWith === 'manage'}
        onPress={() => run('manage')}
      />
      {notice && <Notice role="alert" {...notice} />}
    </>
  );
};

const PlanCard = () => {
  const { navigate } = useNavigation();
  const user = useSelector(selectUser);
  const plan = useSelector(selectPlan);
  return (
    <PlanSummary plan={plan} user={user} trialDaysLeft={useSelector(selectTrialDaysLeft)}>
      {user ? (
        <>
          {plan !== 'pro' && <TapButton label="Subscribe" onPress={() => navigate('Paywall')} />}
          <StoreRows key={user.id} />
        </>
      ) : (
        <>
          <TapButton label="Create account" onPress={() => navigate('CreateAccount')} />
          <TapButton variant="tinted" label="Sign in" onPress={() => navigate('LogIn')} />
        </>
      )}
    </PlanSummary>
  );
};

export default PlanCard;
