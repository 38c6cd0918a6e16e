/** A listener predicate that holds when an action changed what a selector gives. */
export const whenChanged = (select) => (_, state, previousState) =>
  select(state) !== select(previousState);
