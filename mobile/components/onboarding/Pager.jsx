import { useDeferredValue, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

/**
 * Panels side by side that swipe. Each scrolls by itself when large text makes it tall.
 *
 * @param {object} props
 * @param {React.ReactNode[]} props.panels
 * @param {number} props.index - the panel in view
 * @param {(index: number) => void} props.onIndexChange
 * @param {React.Ref<{ slideTo: (index: number) => void, slideOn: () => void }>} props.ref
 */
const Pager = ({ panels, index, widthPt, onIndexChange, ref }) => {
  const track = useRef(null);
  const headedFor = useRef(null);
  // The panels out of view wait until the first one is painted.
  const drawsAll = useDeferredValue(true, false);

  const moveTo = (panel, animated) => track.current.scrollTo({ x: panel * widthPt, animated });
  const slideTo = (panel) => {
    headedFor.current = Math.min(panel, panels.length - 1);
    moveTo(headedFor.current, true);
  };
  useImperativeHandle(ref, () => ({
    slideTo,
    slideOn: () => slideTo((headedFor.current ?? index) + 1),
  }));

  const followSwipe = ({ nativeEvent }) => {
    const nearest = Math.round(nativeEvent.contentOffset.x / widthPt);
    if (nearest >= headedFor.current) headedFor.current = null;
    if (nearest !== index && panels[nearest]) onIndexChange(nearest);
  };

  return (
    <ScrollView
      // A new width starts afresh at the panel in view.
      key={widthPt}
      ref={track}
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={followSwipe}
      onContentSizeChange={() => moveTo(index, false)}
    >
      {panels.map((panel, i) =>
        drawsAll || i === index ? (
          <ScrollView
            key={i}
            aria-hidden={i !== index}
            inert={i !== index}
            tabIndex={0}
            alwaysBounceVertical={false}
            style={{ width: widthPt }}
            contentContainerStyle={styles.panel}
          >
            {panel}
          </ScrollView>
        ) : (
          <View key={i} style={{ width: widthPt }} />
        ),
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
});

export default Pager;
