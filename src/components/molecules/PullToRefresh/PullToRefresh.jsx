import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../../theme';

/** The `refreshControl` of a scroll view. It spins until the promise from `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...props }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  }

  // On Android, ScrollView passes itself to this element as `children`, with a `style`.
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.brand]}
      {...props}
    />
  );
}
