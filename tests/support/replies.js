export function replyWithJson(body, status = 200) {
  return new Response(JSON.stringify(body), {
    status,
    headers: {'Content-Type': 'application/json'},
  });
}

export function replyWithError(status, code, details = null) {
  return replyWithJson({code, message: `Test error ${code}`, details}, status);
}

export function replyWithCaptivePortal(status = 200) {
  return new Response('<!doctype html><title>Guest Wi-Fi</title>', {
    status,
    headers: {'Content-Type': 'text/html'},
  });
}

export function failConnection() {
  throw new TypeError('Network request failed');
}

/** A handler that never replies, so the request ends in the client's timeout. */
export function neverReply() {
  return new Promise(() => {});
}

export function buildPage(items) {
  return {items, nextCursor: null};
}

export function rejectAsOutOfStock() {
  return replyWithError(409, 'out_of_stock', {
    status: 'rejected',
    itemName: 'Safety helmet',
    size: 'M',
    availableQty: 0,
    requestedQty: 1,
  });
}
