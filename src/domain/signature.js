const MIN_SIGNATURE_POINTS = 20;

/** @param {{pointCount: number, base64: ?string} | null} signature */
export function isSignatureComplete(signature) {
  return (
    Boolean(signature?.base64) && signature.pointCount >= MIN_SIGNATURE_POINTS
  );
}

export function getSignatureUri({base64}) {
  return `data:image/png;base64,${base64}`;
}
