import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useIsWide} from '../../theme';

/**
 * Tracks the open row of a TwoPane. A narrow window pushes `routeName` instead, with the id in
 * the route parameter `paramName`.
 */
export function useDetailSelection(routeName, paramName) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState(null);
  const [isTouched, setIsTouched] = useState(false);
  const [blockedSelection, setBlockedSelection] = useState(null);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);

  const selectRow = useCallback(id => {
    setIsTouched(true);
    setSelectedId(id);
  }, []);
  const closeDetail = useCallback(() => selectRow(null), [selectRow]);

  const requestSelection = useCallback(
    id => {
      if (hasUnsavedChanges && id !== selectedId) {
        setBlockedSelection({id});
      } else {
        selectRow(id);
      }
    },
    [hasUnsavedChanges, selectedId, selectRow],
  );

  return {
    selectedId,
    setSelectedId,
    isUntouched: !isTouched && !hasUnsavedChanges,
    markTouched: () => setIsTouched(true),
    openDetail: id =>
      isWide
        ? requestSelection(id)
        : navigation.navigate(routeName, {[paramName]: id}),
    closeDetail,
    requestSelection,
    setHasUnsavedChanges,
    discardSheetProps: {
      visible: blockedSelection !== null,
      onClose: () => setBlockedSelection(null),
      onDiscard: () => selectRow(blockedSelection.id),
    },
  };
}
