import {listKitGaps} from './kit';
import {createItemMatcher} from './searchText';
import {getStockQty} from './stock';

export function getTotalStockQty(stock, item) {
  return item.sizes.reduce(
    (total, size) => total + getStockQty(stock, item.id, size),
    0,
  );
}

/**
 * The catalog as the issue step lists it: the pinned items, then those that the
 * employee lacks, then the rest. A search never hides an item that has a line.
 * @returns {{item: object, line?: object, missingQty?: number}[]}
 */
export function listIssueOptions(
  equipment,
  {lines, pinnedItemIds, searchText},
) {
  const gaps = listKitGaps(equipment);
  const isMatch = createItemMatcher(searchText);

  function getRank({item, missingQty}) {
    if (pinnedItemIds.includes(item.id)) {
      return 0;
    }
    return missingQty ? 1 : 2;
  }

  return equipment.items
    .map(item => ({
      item,
      line: lines.find(line => line.itemId === item.id),
      missingQty: gaps.find(gap => gap.item.id === item.id)?.qty,
    }))
    .filter(({item, line}) => line || (item.active && isMatch(item)))
    .sort((first, second) => getRank(first) - getRank(second));
}
