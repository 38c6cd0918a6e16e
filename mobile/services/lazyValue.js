/**
 * Something that is loaded once, when first wanted. A failed load is forgotten, so that the next
 * call tries again.
 *
 * @template T
 * @param {() => Promise<T>} fetchValue
 * @returns {{ current: T | null, load: () => Promise<T> }}
 */
export const lazyValue = (fetchValue) => {
  let loading = null;
  const lazy = {
    current: null,
    load: () => {
      loading ??= fetchValue().then(
        (value) => (lazy.current = value),
        (error) => {
          loading = null;
          throw error;
        },
      );
      return loading;
    },
  };
  return lazy;
};
