import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../Header/Header';
import { PullToRefresh } from '../PullToRefresh/PullToRefresh';
import { RequestBanner } from '../RequestBanner/RequestBanner';
import { ScreenContext } from './ScreenContext';
import { useStyles } from './styles';

// Leaves room for the error message under the focused field.
const FOCUSED_FIELD_MARGIN = 48;

/**
 * The frame of every screen: header, request banner, content and footer, clear of the system bars
 * and the keyboard.
 * - `actions`: header buttons, as `<IconButton variant="onBrand">`.
 * - `requests`: the query results and submissions whose errors the banner shows.
 * - `isScrollable`: false if `children` scroll by themselves, as a virtualised list does.
 * - `onRefresh`: enables pull to refresh on scrollable content.
 */
export function Screen({
  title,
  subtitle,
  actions,
  requests = [],
  isScrollable = true,
  onRefresh,
  footer,
  children,
}) {
  const styles = useStyles();
  const { leadingButton, trailingButton, hasTabBar } = use(ScreenContext);
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <Header title={title} subtitle={subtitle} leading={leadingButton}>
        {actions}
        {trailingButton}
      </Header>
      <View style={styles.column}>
        <RequestBanner requests={requests} style={styles.banner} />
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          style={styles.body}
          contentContainerStyle={[styles.column, styles.scrollContent]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footerHeight}
          style={[styles.column, styles.body]}
        >
          {children}
        </KeyboardAvoidingView>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset + tabBarHeight }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.column, styles.footerContent]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </View>
  );
}
