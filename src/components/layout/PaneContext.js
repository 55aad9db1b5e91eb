import {useNavigation} from '@react-navigation/native';
import {createContext, useContext} from 'react';

/**
 * Set by TwoPane: `{ isBesideDetail }` in the list pane, and
 * `{ isDetail, goBack, closeDetail, setHasUnsavedChanges }` in the detail pane.
 */
export const PaneContext = createContext({isDetail: false});

/** Returns a function that closes the current screen, whether it is a route or a detail pane. */
export function useCloseScreen() {
  const navigation = useNavigation();
  const pane = useContext(PaneContext);
  return pane.isDetail ? pane.closeDetail : navigation.goBack;
}
