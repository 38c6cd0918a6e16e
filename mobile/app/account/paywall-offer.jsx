import { TRIAL_DAYS } from '@grassline/rules/plan';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import Notice from '../../components/ui/Notice.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import Type from '../../components/ui/Type.jsx';
import { SPACE } from '../../config/theme.js';
import { useMemberAction } from '../../hooks/useMemberAction.js';
import { selectIsOnline } from '../../store/lifecycle.js';
import { selectHasPro, selectPlan } from '../../store/session/index.js';
import { fetchPrice } from '../../store/session/subscription.js';
import { NO_STORE, useSubscription } from './useSubscription.js';

/** Asks the store for its price, and again whenever the connection changes. */
const PriceLine = ({ isGuest }) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [price, setPrice] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    dispatch(fetchPrice()).then(setPrice, () => setHasFailed(true));
  }, [dispatch, isOnline]);

  if (!price) {
    return (
      <Type tone="muted" isCentered>
        {hasFailed ? 'The store didn’t give its price. Check your signal.' : 'Getting the price…'}
      </Type>
    );
  }
  return (
    <Type tone="muted" isCentered>
      {isGuest && 'No card for the trial. Pro is '}
      <Type variant="strong">{`${price.amount} a ${price.period}`}</Type>
      {isGuest ? '.' : '. Cancel any time.'}
    </Type>
  );
};

/** The paywall's pinned bar: the price, and the ways on from here. */
const PaywallOffer = ({ onClose }) => {
  const store = useStore();
  const plan = useSelector(selectPlan);
  const asMember = useMemberAction();
  const { hasStore, run, busyWith, notice } = useSubscription();

  if (plan === 'pro') {
    return (
      <>
        <Notice role="status" kind="success" lead="You’re on Pro." text="Everything is unlocked." />
        <TapButton label="Done" onPress={onClose} />
      </>
    );
  }

  // A guest may turn out to have an account already, on any plan.
  const startTrial = () => asMember(() => selectHasPro(store.getState()) && onClose());
  const errand = (name) => ({
    isBusy: busyWith === name,
    onPress: () => asMember(() => selectPlan(store.getState()) !== 'pro' && run(name)),
  });
  const subscribe = { label: 'Subscribe', isDisabled: !hasStore, ...errand('subscribe') };
  const [main, other] =
    plan === 'guest'
      ? [{ label: `Start ${TRIAL_DAYS}-day free trial`, onPress: startTrial }, subscribe]
      : [subscribe, { label: 'Restore purchases', ...errand('restore') }];

  return (
    <>
      {notice && <Notice role="alert" {...notice} />}
      {hasStore ? <PriceLine isGuest={plan === 'guest'} /> : <Notice {...NO_STORE} />}
      <TapButton {...main} />
      <View style={styles.others}>
        {hasStore && <TapButton variant="plain" {...other} />}
        <TapButton variant="plain" label="Not now" onPress={onClose} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  others: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.sm,
  },
});

export default PaywallOffer;
