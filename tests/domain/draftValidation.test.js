import {
  canAddPhoto,
  findDraftProblem,
  listLineNotes,
} from '../../src/domain/draftValidation';
import {
  createExchangeLines,
  createReturnLine,
} from '../../src/domain/movementDraft';
import {
  buildDraft,
  buildEquipment,
  buildHeldAssignment,
  buildOutLine,
  GLOVES,
  HELMET,
} from '../support/equipment';

const HELD_HELMET = buildHeldAssignment(HELMET);
const WITH_HELMET = buildEquipment({assignments: [HELD_HELMET]});
const SIGNATURE = {base64: 'AAAA', pointCount: 20};

function findItemsProblem(draft, equipment = buildEquipment()) {
  return findDraftProblem(draft, equipment, 'items');
}

function buildIssue(lineFields) {
  return buildDraft({lines: [buildOutLine(lineFields)]});
}

function buildReturn(lineFields) {
  return buildDraft({
    type: 'return',
    lines: [{...createReturnLine(HELD_HELMET), ...lineFields}],
  });
}

function buildExchange(reason) {
  const [inLine, outLine] = createExchangeLines(WITH_HELMET, HELD_HELMET);
  return buildDraft({type: 'exchange', lines: [{...inLine, reason}, outLine]});
}

function buildPhotos(photoCount) {
  return Array.from({length: photoCount}, (_, index) => ({
    id: `photo-${index}`,
  }));
}

describe('an issue', () => {
  test('needs a line', () => {
    expect(findItemsProblem(buildDraft({lines: []})).code).toBe('noLines');
  });

  test('takes at most 50 lines', () => {
    const lines = Array(50).fill(buildOutLine());

    expect(findItemsProblem(buildDraft({lines}))).toBeNull();
    expect(
      findItemsProblem(buildDraft({lines: [...lines, buildOutLine()]})).code,
    ).toBe('tooManyLines');
  });

  test.each([1, 10])('accepts the quantity %s', qty => {
    expect(findItemsProblem(buildIssue({qty}))).toBeNull();
  });

  test.each([0, 11, 1.5])('rejects the quantity %s', qty => {
    expect(findItemsProblem(buildIssue({qty})).code).toBe('qtyOutOfRange');
  });

  test('needs a size', () => {
    expect(findItemsProblem(buildIssue({size: null})).code).toBe(
      'sizeRequired',
    );
  });

  test('may take the whole stock', () => {
    const stock = [{itemId: GLOVES.id, size: 'M', qty: 2}];

    expect(
      findItemsProblem(buildIssue({qty: 2}), buildEquipment({stock})),
    ).toBeNull();
  });

  test('of more than the stock names the item and its level', () => {
    const stock = [{itemId: GLOVES.id, size: 'M', qty: 1}];

    expect(
      findItemsProblem(buildIssue({qty: 2}), buildEquipment({stock})),
    ).toEqual({
      code: 'notEnoughStock',
      qty: 1,
      itemName: 'Cut gloves',
    });
  });

  test('of a size without a stock row is out of stock', () => {
    expect(findItemsProblem(buildIssue({size: 'L'})).code).toBe('outOfStock');
  });

  test('rejects an inactive item', () => {
    const items = [{...GLOVES, active: false}];

    expect(findItemsProblem(buildIssue(), buildEquipment({items})).code).toBe(
      'itemInactive',
    );
  });

  test('rejects an inactive employee', () => {
    const employee = {active: false};

    expect(
      findItemsProblem(buildIssue(), buildEquipment({employee})).code,
    ).toBe('employeeInactive');
  });
});

describe('a return', () => {
  test.each([
    ['employee', {employee: {active: false}}],
    ['item', {items: [{...HELMET, active: false}]}],
  ])('accepts an inactive %s', (_, fields) => {
    const equipment = buildEquipment({assignments: [HELD_HELMET], ...fields});

    expect(findItemsProblem(buildReturn(), equipment)).toBeNull();
  });

  test('rejects more than is held', () => {
    expect(findItemsProblem(buildReturn({qty: 2}), WITH_HELMET).code).toBe(
      'notEnoughHeld',
    );
  });

  test('rejects an assignment that is no longer active', () => {
    expect(findItemsProblem(buildReturn()).code).toBe('assignmentClosed');
  });
});

describe('an exchange', () => {
  test('needs a reason', () => {
    expect(findItemsProblem(buildExchange(null), WITH_HELMET).code).toBe(
      'reasonRequired',
    );
  });

  test('needs a replacement', () => {
    const draft = buildExchange('worn');
    draft.lines.pop();

    expect(findItemsProblem(draft, WITH_HELMET).code).toBe(
      'replacementRequired',
    );
  });
});

describe('photos', () => {
  test.each([
    ['a damaged return', buildReturn({condition: 'damaged'})],
    ['an exchange for damage', buildExchange('damage')],
  ])('are required for %s', (_, draft) => {
    expect(findDraftProblem(draft, WITH_HELMET, 'photos').code).toBe(
      'photoRequired',
    );
  });

  test.each([
    ['an issue', buildIssue()],
    ['a lost item', buildReturn({condition: 'lost'})],
    ['an exchange for wear', buildExchange('worn')],
  ])('are optional for %s', (_, draft) => {
    expect(findDraftProblem(draft, WITH_HELMET, 'photos')).toBeNull();
  });

  test('can be added up to five', () => {
    expect(canAddPhoto({photos: buildPhotos(4)})).toBe(true);
    expect(canAddPhoto({photos: buildPhotos(5)})).toBe(false);
  });

  test('past five block the step', () => {
    const draft = buildDraft({photos: buildPhotos(6)});

    expect(findDraftProblem(draft, buildEquipment(), 'photos').code).toBe(
      'tooManyPhotos',
    );
  });
});

describe('the review', () => {
  test('accepts a signature of 20 points', () => {
    expect(
      findDraftProblem(
        buildDraft({signature: SIGNATURE}),
        buildEquipment(),
        'review',
      ),
    ).toBeNull();
  });

  test.each([
    ['no signature', null],
    ['a signature of 19 points', {...SIGNATURE, pointCount: 19}],
    ['a signature without an image', {...SIGNATURE, base64: null}],
  ])('rejects %s', (_, signature) => {
    expect(
      findDraftProblem(buildDraft({signature}), buildEquipment(), 'review')
        .code,
    ).toBe('signatureRequired');
  });

  test('checks the stock again', () => {
    const draft = buildDraft({signature: SIGNATURE});

    expect(
      findDraftProblem(draft, buildEquipment({stock: []}), 'review').code,
    ).toBe('outOfStock');
  });
});

describe('notes', () => {
  const recentHelmet = buildHeldAssignment(HELMET, {
    issuedAt: '2027-01-09T06:00:00Z',
  });

  test('an expired certificate gives a note and does not block', () => {
    const equipment = buildEquipment({
      items: [{...GLOVES, certificateExpiresOn: '2026-12-31'}],
    });
    const draft = buildIssue();

    expect(listLineNotes(draft.lines[0], draft, equipment)).toEqual([
      {code: 'certificateExpired', date: '2026-12-31'},
    ]);
    expect(findItemsProblem(draft, equipment)).toBeNull();
  });

  test('an early re-issue gives a note and does not block', () => {
    const equipment = buildEquipment({assignments: [recentHelmet]});
    const draft = buildIssue({itemId: HELMET.id, size: 'One size'});

    expect(listLineNotes(draft.lines[0], draft, equipment)).toEqual([
      {code: 'earlyReissue', date: recentHelmet.dueAt},
    ]);
    expect(findItemsProblem(draft, equipment)).toBeNull();
  });

  test('an exchange for another size is not an early re-issue', () => {
    const equipment = buildEquipment({assignments: [recentHelmet]});
    const draft = buildExchange('size');

    expect(listLineNotes(draft.lines[1], draft, equipment)).toEqual([]);
  });
});
