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
