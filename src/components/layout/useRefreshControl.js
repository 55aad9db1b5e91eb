import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {useAppTheme} from '../../theme';

/** Returns a RefreshControl that spins during a pull only, and not during background refetches. */
export function useRefreshControl(onRefresh) {
  const {colors} = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.fill]}
    />
  );
}
