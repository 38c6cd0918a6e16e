import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { SPACE } from '../../config/theme.js';

const IosScroller = ({ ref, ...rest }) => {
  const scroller = useRef(null);
  const scrolledPt = useRef(0);
  useImperativeHandle(ref, () => scroller.current, []);

  const revealField = ({ nativeEvent: { layout } }) =>
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scroller.current.getInnerViewRef(),
      (_left, topPt, _width, heightPt) => {
        const y = topPt + heightPt + SPACE.xl - layout.height;
        if (y > scrolledPt.current) scroller.current.scrollTo({ y });
      },
    );

  return (
    <ScrollView
      ref={scroller}
      // Neither a number pad nor a field of several lines has a key that puts the keyboard away.
      keyboardDismissMode="on-drag"
      onLayout={revealField}
      onScroll={({ nativeEvent }) => (scrolledPt.current = nativeEvent.contentOffset.y)}
      {...rest}
    />
  );
};

/**
 * A ScrollView that keeps the field being typed in on show when the keyboard shortens it. Android
 * and browsers do that by themselves.
 */
const FieldScroller = Platform.OS === 'ios' ? IosScroller : ScrollView;

export default FieldScroller;
