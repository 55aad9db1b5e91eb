const PREFIX = 'kitpoint:point:';

export function buildPointQrText(pointCode) {
  return PREFIX + pointCode;
}

/** Returns the point's code, or null for the text of any other QR code. */
export function parsePointQrText(text) {
  return (text.startsWith(PREFIX) && text.slice(PREFIX.length)) || null;
}
