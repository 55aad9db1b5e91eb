import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useLayoutEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, View} from 'react-native';

import {createThemedStyles, useIsWide} from '../../theme';
import {StateView} from '../feedback/StateView';
import {DiscardSheet} from '../sheets/DiscardSheet';
import {ActivityArea} from './ActivityArea';
import {PaneContext} from './PaneContext';

/**
 * Selects `defaultId` in a wide window, until the user chooses a row or touches the detail.
 * It does not follow later changes of `defaultId`, so a live update never swaps the open record.
 */
function useDefaultSelection({isUntouched, setSelectedId}, defaultId) {
  const isWide = useIsWide();
  useLayoutEffect(() => {
    if (isUntouched) {
      setSelectedId(currentId => (isWide ? (currentId ?? defaultId) : null));
    }
  }, [isUntouched, isWide, defaultId, setSelectedId]);
}

/**
 * Shows `list` beside the selected row's detail. When the window narrows with a detail open
 * (a tablet is rotated), the detail stays mounted and takes the whole width.
 */
export function TwoPane({
  selection,
  defaultId = null,
  list,
  renderDetail,
  placeholder,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const {
    selectedId,
    closeDetail,
    markTouched,
    requestSelection,
    setHasUnsavedChanges,
    discardSheetProps,
  } = selection;
  const hasDetail = selectedId !== null;
  const isListHidden = hasDetail && !isWide;

  useDefaultSelection(selection, defaultId);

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

  const listPane = useMemo(() => ({isBesideDetail: hasDetail}), [hasDetail]);
  const detailPane = useMemo(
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
        <PaneContext.Provider value={listPane}>{list}</PaneContext.Provider>
      </View>
      {hasDetail && (
        <ActivityArea key={selectedId} onActivity={markTouched}>
          <PaneContext.Provider value={detailPane}>
            {renderDetail(selectedId)}
          </PaneContext.Provider>
        </ActivityArea>
      )}
      {!hasDetail && isWide && (
        <View style={[styles.fill, styles.placeholder]}>
          <StateView message={t('states.chooseMessage')} {...placeholder} />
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
