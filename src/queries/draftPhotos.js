import {useMutation} from '@tanstack/react-query';
import {useDispatch} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {addPhoto, removePhoto} from '../store/movementDraftSlice';

/** Takes the `{uri}` of a temporary photo and moves it into the draft. */
export function useAddDraftPhoto(draftId) {
  const dispatch = useDispatch();
  const {drafts} = useServices();
  return useMutation({
    mutationFn: ({uri}) => drafts.addPhoto(draftId, uri),
    onSuccess: photo => dispatch(addPhoto(photo)),
  });
}

/** The draft changes first, so that it never names a file that is gone. */
export function useRemoveDraftPhoto() {
  const dispatch = useDispatch();
  const {drafts} = useServices();
  return useMutation({
    onMutate: photo => dispatch(removePhoto(photo.id)),
    mutationFn: photo => drafts.removePhoto(photo.path),
  });
}
