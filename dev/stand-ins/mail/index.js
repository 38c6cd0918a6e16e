export const startMailStandIn = async () => ({});
