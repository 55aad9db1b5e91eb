export function findStockRow(stock, itemId, size) {
  return stock.find(row => row.itemId === itemId && row.size === size);
}

export function getStockQty(stock, itemId, size) {
  return findStockRow(stock, itemId, size)?.qty ?? 0;
}

export function isLowStock({qty, minimumQty}) {
  return Number.isInteger(minimumQty) && qty <= minimumQty;
}

/** Only a return in good condition, or an exchange for another size, goes back into stock. */
export function isRestockingLine({condition, reason}) {
  return condition === 'good' || reason === 'size';
}

/** A stock row has no id of its own; lists and routes identify it by this string. */
export function encodeStockKey({pointId, itemId, size}) {
  return JSON.stringify([pointId, itemId, size]);
}

export function decodeStockKey(stockKey) {
  const [pointId, itemId, size] = JSON.parse(stockKey);
  return {pointId, itemId, size};
}
