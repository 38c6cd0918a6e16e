import { readProof } from './proofs.js';

/** The server's side of the test store. Like a real one, it answers with the latest that it knows. */
export const startBillingStandIn = async () => {
  const latestStates = new Map();

  const verify = async (proof) => {
    const state = readProof(proof);
    if (!state) return null;
    const known = latestStates.get(state.purchaseId);
    if (!known || state.asOfMs > known.asOfMs) latestStates.set(state.purchaseId, state);
    return latestStates.get(state.purchaseId);
  };

  return {
    providers: () => ({ purchases: { verify } }),
    /** By purchase id. A test changes one here to have it happen without any phone's knowledge. */
    latestStates,
  };
};
