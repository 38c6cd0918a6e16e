import { postPurchase } from '../../services/http/account.js';
import { receiveUser } from './keeping.js';
import { selectPlan, selectUserId } from './slice.js';

/**
 * Gets an entitlement from the store, and has the server judge it.
 * The thunk resolves to whether there was one and the user is now on Pro.
 */
const redeem =
  (getEntitlement) =>
  async (dispatch, getState, { billing, http }) => {
    const userId = selectUserId(getState());
    const entitlement = billing && (await getEntitlement(billing));
    if (!entitlement || selectUserId(getState()) !== userId) return false;
    dispatch(receiveUser(await postPurchase(http, { proof: entitlement.proof })));
    return selectPlan(getState()) === 'pro';
  };

export const subscribe = () => redeem((billing) => billing.purchase());
export const restorePurchases = () => redeem((billing) => billing.restore());
export const reportEntitlement = () => redeem((billing) => billing.getEntitlement());
export const manageSubscription = () =>
  redeem((billing) => billing.manage().then(() => billing.getEntitlement()));

export const canSubscribe =
  () =>
  (_dispatch, _getState, { billing }) =>
    billing !== null;

export const fetchPrice =
  () =>
  (_dispatch, _getState, { billing }) =>
    billing.getPrice();
