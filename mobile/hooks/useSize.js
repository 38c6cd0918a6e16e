import { useCallback, useState } from 'react';

/**
 * A view's size, null until it has one, and the `onLayout` that measures it. A browser reports a
 * hidden screen as empty, which is ignored so that the screen comes back as it was.
 */
export const useSize = () => {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    if (width === 0) return;
    setSize((was) => (was?.width === width && was.height === height ? was : { width, height }));
  }, []);
  return [size, onLayout];
};
