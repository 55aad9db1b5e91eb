import reducer, {
  addPhoto,
  removePhoto,
  setLines,
  setStep,
} from '../../src/store/movementDraftSlice';
import {buildDraft, buildOutLine} from '../support/equipment';

const SIGNATURE = {base64: 'AAAA', pointCount: 20};
const SIGNED = {draft: buildDraft({signature: SIGNATURE})};

test('editing the lines clears the signature', () => {
  expect(
    reducer(SIGNED, setLines([buildOutLine({qty: 2})])).draft.signature,
  ).toBeNull();
});

test.each([
  ['adding a photo', addPhoto({id: 'photo'})],
  ['going back a step', setStep('items')],
])('%s keeps the signature', (_, action) => {
  expect(reducer(SIGNED, action).draft.signature).toEqual(SIGNATURE);
});

test('removing a photo keeps the others', () => {
  const state = {draft: buildDraft({photos: [{id: 'first'}, {id: 'second'}]})};

  expect(reducer(state, removePhoto('first')).draft.photos).toEqual([
    {id: 'second'},
  ]);
});

test('a photo that arrives after the draft was closed is ignored', () => {
  expect(reducer({draft: null}, addPhoto({id: 'photo'}))).toEqual({
    draft: null,
  });
});
