/** What `work` gives, or `otherwise` once it has taken `limitMs`. The work itself carries on. */
export const withinTime = (limitMs, work, otherwise) => {
  let timer;
  const limit = new Promise((resolve) => {
    timer = setTimeout(() => resolve(otherwise), limitMs);
  });
  return Promise.race([work, limit]).finally(() => clearTimeout(timer));
};
