import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '../../../context/ServicesContext';
import {closeDraft} from '../../../store/movementDraftSlice';

const REFRESH_INTERVAL_MS = 30 * 1000;

/**
 * Stores the draft on every change, so that it survives the app being killed.
 * `refreshDraft` renews the stored activity time while nothing changes.
 */
export function useDraftStorage(draft) {
  const dispatch = useDispatch();
  const {drafts} = useServices();
  const savedAtMsRef = useRef(0);
  const [saveError, setSaveError] = useState(null);

  const saveDraft = useCallback(() => {
    savedAtMsRef.current = Date.now();
    drafts.save(draft).then(() => setSaveError(null), setSaveError);
  }, [drafts, draft]);

  useEffect(saveDraft, [saveDraft]);

  function refreshDraft() {
    if (Date.now() - savedAtMsRef.current >= REFRESH_INTERVAL_MS) {
      saveDraft();
    }
  }

  function discardDraft() {
    dispatch(closeDraft());
    // A draft that stays behind is replaced by the next one, or expires.
    drafts
      .discard()
      .catch(error => console.warn('Discarding the draft failed', error));
  }

  return {saveError, refreshDraft, discardDraft};
}
