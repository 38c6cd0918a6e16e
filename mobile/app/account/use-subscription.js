import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAttempt } from '../../hooks/useAttempt.js';
import { describeFailure, isUnreachable } from '../../services/http/client.js';
import {
  canSubscribe,
  manageSubscription,
  restorePurchases,
  subscribe,
} from '../../store/session/subscription.js';

export const NO_STORE = { text: 'Subscriptions are not available in this build.' };

/** Each visit to the store, with what to say if it ends on Pro and if it does not. */
const ERRANDS = {
  subscribe: {
    thunk: subscribe,
    ifNot: { text: 'The purchase didn’t go through. Your plan hasn’t changed.' },
  },
  restore: {
    thunk: restorePurchases,
    ifPro: { kind: 'success', text: 'Your subscription is restored.' },
    ifNot: { text: 'The store has no active subscription to restore.' },
  },
  manage: { thunk: manageSubscription },
};

const noticeOf = (error) => ({
  kind: 'error',
  text: isUnreachable(error)
    ? 'Can’t reach Grassline. Your plan will catch up once you have signal.'
    : describeFailure(error),
});

/** `run(errand)` visits the store, and `notice` then holds the props of a Notice about it. */
export const useSubscription = () => {
  const dispatch = useDispatch();
  const [hasStore] = useState(() => dispatch(canSubscribe()));
  const [outcome, setOutcome] = useState(null);
  const { attempt, busyWith, error } = useAttempt();

  /** @param {keyof ERRANDS} errand */
  const run = (errand) =>
    attempt(errand, async () => {
      setOutcome(hasStore ? null : NO_STORE);
      if (!hasStore) return;
      const { thunk, ifPro, ifNot } = ERRANDS[errand];
      setOutcome((await dispatch(thunk())) ? ifPro : ifNot);
    });

  return { hasStore, run, busyWith, notice: error ? noticeOf(error) : outcome };
};
