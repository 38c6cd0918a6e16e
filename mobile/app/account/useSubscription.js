import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useAttempt } from '../../hooks/useAttempt.js';
import { describeFailure, isUnreachable } from '../../services/http/client.js';
import { selectPlan } from '../../store/session/index.js';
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
  const { dispatch, getState } = useStore();
  const plan = useSelector(selectPlan);
  const [hasStore] = useState(() => dispatch(canSubscribe()));
  const [outcome, setOutcome] = useState(null);
  const { attempt, busyWith } = useAttempt();

  const visitStore = ({ thunk, ifPro, ifNot }) =>
    dispatch(thunk()).then((isPro) => (isPro ? ifPro : ifNot), noticeOf);

  /** @param {keyof ERRANDS} errand */
  const run = (errand) =>
    attempt(errand, async () => {
      setOutcome(null);
      const notice = hasStore ? await visitStore(ERRANDS[errand]) : NO_STORE;
      setOutcome({ notice, plan: selectPlan(getState()) });
    });

  // Once the plan has moved on, the last visit's news is stale.
  return { hasStore, run, busyWith, notice: outcome?.plan === plan ? outcome.notice : null };
};
