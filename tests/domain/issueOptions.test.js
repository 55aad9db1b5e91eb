import {
  getTotalStockQty,
  listIssueOptions,
} from '../../src/domain/issueOptions';
import {
  buildEquipment,
  buildOutLine,
  GLOVES,
  HELMET,
} from '../support/equipment';

const ONE_HELMET = [{itemId: HELMET.id, qty: 1}];

function listItemIds(equipment, options) {
  return listIssueOptions(equipment, {
    lines: [],
    pinnedItemIds: [],
    searchText: '',
    ...options,
  }).map(option => option.item.id);
}

test('an item that the employee lacks comes before the rest', () => {
  expect(listItemIds(buildEquipment({requirements: ONE_HELMET}))).toEqual([
    'helmet',
    'gloves',
  ]);
});

test('a pinned item comes before one that the employee lacks', () => {
  const equipment = buildEquipment({requirements: ONE_HELMET});

  expect(listItemIds(equipment, {pinnedItemIds: ['gloves']})).toEqual([
    'gloves',
    'helmet',
  ]);
});

test('an inactive item is not offered', () => {
  const equipment = buildEquipment({
    items: [{...GLOVES, active: false}, HELMET],
  });

  expect(listItemIds(equipment)).toEqual(['helmet']);
});

test.each(['HÉLMET', 'hlm-01'])(
  'the search text %s finds the helmet',
  searchText => {
    expect(listItemIds(buildEquipment(), {searchText})).toEqual(['helmet']);
  },
);

test('a search does not hide an item that has a line', () => {
  const options = {lines: [buildOutLine()], searchText: 'helmet'};

  expect(listItemIds(buildEquipment(), options)).toEqual(['gloves', 'helmet']);
});

test("an item's total stock covers only the sizes in the catalog", () => {
  const stock = ['S', 'M', 'XXL'].map(size => ({
    itemId: GLOVES.id,
    size,
    qty: 2,
  }));

  expect(getTotalStockQty(stock, GLOVES)).toBe(4);
});
