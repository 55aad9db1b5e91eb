import {
  filterStockSummaries,
  listLowLevels,
  summarizeStock,
} from '../../src/domain/stockSummary';
import {buildItem, buildStock} from '../support/builders';

function summarizeOneItem(itemFields, ...stockFields) {
  const item = buildItem({sizes: ['M', 'L'], ...itemFields});
  const stock = stockFields.map(fields => buildStock(item, fields));
  return summarizeStock({items: [item], stock})[0];
}

test('the total adds up all sizes', () => {
  expect(
    summarizeOneItem({}, {size: 'M', qty: 4}, {size: 'L', qty: 3}).totalQty,
  ).toBe(7);
});

test('a size with no stock row has a quantity of zero', () => {
  expect(summarizeOneItem({}, {size: 'M'}).levels[1]).toMatchObject({
    size: 'L',
    qty: 0,
  });
});

test('a size removed from the catalog is listed while it has stock', () => {
  const {levels} = summarizeOneItem(
    {},
    {size: 'XL', qty: 2},
    {size: 'XS', qty: 0},
  );

  expect(levels.map(level => level.size)).toEqual(['M', 'L', 'XL']);
});

test('one size at its minimum makes the item low', () => {
  expect(
    summarizeOneItem(
      {},
      {size: 'M', qty: 2, minimumQty: 2},
      {size: 'L', qty: 50},
    ).isLow,
  ).toBe(true);
});

test('an inactive item with no stock is not listed', () => {
  expect(summarizeOneItem({active: false}, {qty: 0})).toBeUndefined();
});

test('an inactive item is never low', () => {
  expect(summarizeOneItem({active: false}, {qty: 1, minimumQty: 5}).isLow).toBe(
    false,
  );
});

test.each(['OCULOS', 'eye-2'])(
  'searching for %s matches without case or accents',
  searchText => {
    const summaries = [buildItem({name: 'Óculos', sku: 'EYE-2'}), buildItem()];

    expect(filterStockSummaries(summaries, {searchText})).toEqual([
      summaries[0],
    ]);
  },
);

test('an empty size that left the catalog is not listed as low', () => {
  const item = buildItem({sizes: ['M']});
  const stock = ['M', 'L'].map(size =>
    buildStock(item, {size, qty: 0, minimumQty: 2}),
  );

  expect(listLowLevels({items: [item], stock})).toMatchObject([{size: 'M'}]);
});
