import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {BackHandler, View} from 'react-native';

import {createThemedStyles, useIsWide} from '../../theme';
import {StateView} from '../feedback/StateView';
import {DiscardSheet} from '../sheets/DiscardSheet';
import {PaneContext} from './PaneContext';

/**
 * Tracks the open row of a TwoPane. A narrow window pushes `routeName` instead, with the id in
 * the route parameter `paramName`.
 */
export function useDetailSelection(routeName, paramName) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState(null);
  const [blockedSelection, setBlockedSelection] = useState(null);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const closeDetail = useCallback(() => setSelectedId(null), []);

  const requestSelection = useCallback(
    id => {
      if (hasUnsavedChanges && id !== selectedId) {
        setBlockedSelection({id});
      } else {
        setSelectedId(id);
      }
    },
    [hasUnsavedChanges, selectedId],
  );

  return {
    selectedId,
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
      onDiscard: () => setSelectedId(blockedSelection.id),
    },
  };
}

/**
 * Shows `list` beside the selected row's detail. When the window narrows with a detail open
 * (a tablet is rotated), the detail stays mounted and takes the whole width.
 */
export function TwoPane({selection, list, renderDetail, placeholder}) {
  const styles = useStyles();
  const isWide = useIsWide();
  const {
    selectedId,
    closeDetail,
    requestSelection,
    setHasUnsavedChanges,
    discardSheetProps,
  } = selection;
  const hasDetail = selectedId !== null;
  const isListHidden = hasDetail && !isWide;

  useFocusEffect(
    useCallback(() => {
      if (!isListHidden) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          requestSelection(null);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isListHidden, requestSelection]),
  );

  const pane = useMemo(
    () => ({
      isDetail: true,
      goBack: isWide ? null : () => requestSelection(null),
      closeDetail,
      setHasUnsavedChanges,
    }),
    [isWide, requestSelection, closeDetail, setHasUnsavedChanges],
  );

  return (
    <View style={styles.panes}>
      <View
        style={
          isWide
            ? styles.listPane
            : [styles.fill, isListHidden && styles.hidden]
        }>
        {list}
      </View>
      {hasDetail && (
        <View key={selectedId} style={styles.fill}>
          <PaneContext.Provider value={pane}>
            {renderDetail(selectedId)}
          </PaneContext.Provider>
        </View>
      )}
      {!hasDetail && isWide && (
        <View style={[styles.fill, styles.placeholder]}>
          <StateView {...placeholder} />
        </View>
      )}
      <DiscardSheet {...discardSheetProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panes: {flex: 1, flexDirection: 'row', backgroundColor: colors.background},
  listPane: {
    width: '42%',
    minWidth: 360,
    maxWidth: 480,
    borderRightWidth: 1,
    borderRightColor: colors.outline,
  },
  fill: {flex: 1},
  hidden: {display: 'none'},
  placeholder: {justifyContent: 'center'},
}));
