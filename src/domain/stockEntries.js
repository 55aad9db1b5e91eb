import * as yup from 'yup';

const MAX_STOCK_QTY = 1000000;
const MAX_NOTE_LENGTH = 500;

const qtySchema = yup.number().nullable().integer().min(0).max(MAX_STOCK_QTY);

function buildEntryQtySchema(entryType, availableQty) {
  if (entryType === 'count') {
    return qtySchema.required();
  }
  const positiveQtySchema = qtySchema.required().min(1);
  if (entryType === 'goods_receipt') {
    return positiveQtySchema;
  }
  return positiveQtySchema.max(availableQty, 'more_than_in_stock');
}

/**
 * @param {'goods_receipt'|'count'|'transfer'|'write_off'} entryType
 * @param {number} availableQty the level before the entry
 */
export function buildStockEntrySchema(entryType, availableQty) {
  const destinationSchema = yup.string().nullable();
  return yup.object({
    qty: buildEntryQtySchema(entryType, availableQty),
    destinationPointId:
      entryType === 'transfer'
        ? destinationSchema.required()
        : destinationSchema,
    note: yup.string().max(MAX_NOTE_LENGTH),
  });
}

export const minimumQtySchema = yup.object({minimumQty: qtySchema});

/** The level after an entry of `qty`. */
export function getQtyAfterEntry(entryType, availableQty, qty) {
  if (entryType === 'count') {
    return qty;
  }
  return entryType === 'goods_receipt'
    ? availableQty + qty
    : availableQty - qty;
}
