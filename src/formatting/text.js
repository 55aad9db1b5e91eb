/** The size that the server gives an item without sizes. */
export const ONE_SIZE = 'One size';

export function formatItemName(itemName, size) {
  return size && size !== ONE_SIZE ? `${itemName} ${size}` : itemName;
}

export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns a short code by which an operator and an administrator can tell devices apart. */
export function formatDeviceCode(deviceId) {
  return `${deviceId.slice(0, 4)}-${deviceId.slice(4, 6)}`.toUpperCase();
}

export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

export function getInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  const lastInitial = initials.length > 1 ? initials[initials.length - 1] : '';
  return `${initials[0]}${lastInitial}`.toUpperCase();
}
