import {createSlice} from '@reduxjs/toolkit';

/**
 * The movement that the wizard is editing, or null.
 * The draft's shape is documented in domain/movementDraft.js.
 */
const movementDraftSlice = createSlice({
  name: 'movementDraft',
  initialState: {draft: null},
  reducers: {
    openDraft(state, {payload: draft}) {
      state.draft = draft;
    },
    closeDraft(state) {
      state.draft = null;
    },
    // The employee signs for specific lines, so any edit voids the signature.
    setLines({draft}, {payload: lines}) {
      if (draft) {
        draft.lines = lines;
        draft.signature = null;
      }
    },
    addPhoto({draft}, {payload: photo}) {
      draft?.photos.push(photo);
    },
    removePhoto({draft}, {payload: photoId}) {
      if (draft) {
        draft.photos = draft.photos.filter(photo => photo.id !== photoId);
      }
    },
    setSignature({draft}, {payload: signature}) {
      if (draft) {
        draft.signature = signature;
      }
    },
    setStep({draft}, {payload: step}) {
      if (draft) {
        draft.step = step;
      }
    },
  },
  selectors: {
    selectDraft: state => state.draft,
  },
});

export const {
  openDraft,
  closeDraft,
  setLines,
  addPhoto,
  removePhoto,
  setSignature,
  setStep,
} = movementDraftSlice.actions;
export const {selectDraft} = movementDraftSlice.selectors;
export default movementDraftSlice.reducer;
