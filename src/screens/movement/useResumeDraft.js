import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import {canResumeDraft} from '../../domain/movementDraft';
import {openDraft} from '../../store/movementDraftSlice';
import {selectOperator} from '../../store/sessionSlice';

/** Reopens the wizard on a draft that outlived the app's process, or discards the draft. */
export function useResumeDraft() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {drafts} = useServices();
  const operatorId = useSelector(selectOperator)?.id;

  useEffect(() => {
    let isMounted = true;
    async function resumeDraft() {
      const stored = await drafts.load();
      if (!stored || !isMounted) {
        return;
      }
      if (canResumeDraft(stored, {operatorId, nowMs: Date.now()})) {
        dispatch(openDraft(stored.draft));
        navigation.navigate('MovementWizard');
      } else {
        await drafts.discard();
      }
    }
    // An unreadable draft is unsigned or unconfirmed, so it must not block Home.
    resumeDraft().catch(error =>
      console.warn('Resuming the draft failed', error),
    );
    return () => {
      isMounted = false;
    };
  }, [dispatch, drafts, navigation, operatorId]);
}
