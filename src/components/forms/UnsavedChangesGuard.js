import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';

import {PaneContext} from '../layout/PaneContext';
import {DiscardSheet} from '../sheets/DiscardSheet';

/** While `isActive`, asks before the screen is left or its detail pane shows another row. */
export function UnsavedChangesGuard({isActive}) {
  const navigation = useNavigation();
  const {setHasUnsavedChanges} = useContext(PaneContext);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isActive, ({data}) => setBlockedAction(data.action));

  useEffect(() => {
    setHasUnsavedChanges?.(isActive);
    return () => setHasUnsavedChanges?.(false);
  }, [isActive, setHasUnsavedChanges]);

  return (
    <DiscardSheet
      visible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={() => navigation.dispatch(blockedAction)}
    />
  );
}
