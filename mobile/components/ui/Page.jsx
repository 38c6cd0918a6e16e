import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import FieldScroller from './FieldScroller.jsx';
import TitleBar from './TitleBar.jsx';

const usePullToRefresh = (onRefresh) => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = () => {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  };
  return onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />;
};

/**
 * A screen: a title bar, a scrolling column of cards, and a pinned bar of actions. It keeps clear
 * of the keyboard and the home bar.
 *
 * @param {object} props - `title`, `onBack` and `actions` go to the TitleBar; no title, no bar
 * @param {React.ReactNode} [props.lead] - scrolls above the column, at full width
 * @param {React.ReactNode} [props.footer] - the pinned actions
 * @param {() => Promise<unknown>} [props.onRefresh] - turns on pull to refresh
 * @param {boolean} [props.scrolls] - false when the children fill the screen or scroll themselves
 * @param {React.Ref} [props.scrollRef]
 */
const Page = ({
  title,
  onBack,
  actions,
  lead,
  footer,
  onRefresh,
  scrolls = true,
  scrollRef,
  children,
}) => {
  const styles = useStyles();
  const refreshControl = usePullToRefresh(onRefresh);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const clearOfHomeBar = { paddingBottom: isAboveTabBar ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room left for that goes under it.
      keyboardVerticalOffset={footer ? -clearOfHomeBar.paddingBottom : 0}
      style={styles.page}
    >
      {title !== undefined && <TitleBar title={title} onBack={onBack} actions={actions} />}
      {scrolls ? (
        <FieldScroller
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, !footer && clearOfHomeBar]}
        >
          {lead}
          <View style={styles.column}>{children}</View>
        </FieldScroller>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, clearOfHomeBar]}>
          <View style={styles.actions}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  column: { ...COLUMN, flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.surface },
  actions: { ...COLUMN, gap: SPACE.sm, paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg },
}));

export default Page;
