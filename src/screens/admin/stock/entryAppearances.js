export const ENTRY_APPEARANCES = {
  goods_receipt: {icon: 'truck-delivery-outline', tone: 'success'},
  count: {icon: 'clipboard-list-outline', tone: 'primary'},
  transfer: {icon: 'transfer', tone: 'exchange'},
  write_off: {icon: 'delete-outline', tone: 'error'},
  reversal: {icon: 'undo', tone: 'neutral'},
};
