import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The edge ('bottom' or 'left') that a tab bar occupies, or null outside the tabs. */
export const TabBarEdgeContext = createContext(null);

/** Returns the safe-area insets, less the one that the tab bar already keeps clear. */
export function useScreenInsets() {
  const insets = useSafeAreaInsets();
  const tabBarEdge = useContext(TabBarEdgeContext);
  return tabBarEdge ? {...insets, [tabBarEdge]: 0} : insets;
}
