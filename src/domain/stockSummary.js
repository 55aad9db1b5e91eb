import {createItemMatcher} from './searchText';
import {isLowStock} from './stock';

function summarizeItem(item, stockRows) {
  // A size that was removed from the catalog still shows while some is on the shelf.
  const stockedSizes = stockRows
    .filter(row => row.qty > 0)
    .map(row => row.size);
  const levels = [...new Set([...item.sizes, ...stockedSizes])].map(size => {
    const {qty = 0, minimumQty = null} =
      stockRows.find(row => row.size === size) ?? {};
    return {
      size,
      qty,
      minimumQty,
      isLow: item.active && isLowStock({qty, minimumQty}),
    };
  });
  return {
    ...item,
    levels,
    totalQty: levels.reduce((total, level) => total + level.qty, 0),
    isLow: levels.some(level => level.isLow),
  };
}

/** Returns each item with a level for every size. An inactive item is listed only while it has stock. */
export function summarizeStock({items, stock}) {
  const rowsByItemId = new Map(items.map(item => [item.id, []]));
  stock.forEach(row => rowsByItemId.get(row.itemId)?.push(row));
  return items
    .map(item => summarizeItem(item, rowsByItemId.get(item.id)))
    .filter(summary => summary.active || summary.totalQty > 0);
}

export function filterStockSummaries(
  summaries,
  {searchText = '', onlyLow = false},
) {
  const isMatch = createItemMatcher(searchText);
  return summaries.filter(
    summary => (summary.isLow || !onlyLow) && isMatch(summary),
  );
}

/** Returns the low levels of active items, each with its `item`, lowest quantity first. */
export function listLowLevels(pointStock) {
  return summarizeStock(pointStock)
    .flatMap(item => item.levels.map(level => ({...level, item})))
    .filter(level => level.isLow)
    .sort((first, second) => first.qty - second.qty);
}
