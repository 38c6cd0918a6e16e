export const startBillingStandIn = async () => ({});
