export const ENROLMENT_PHOTO_COUNT = 2;

/**
 * Returns the photos worth keeping after the server refused an enrolment with `error`.
 * If none is dropped, the photos were not the cause.
 */
export function selectUsablePhotos(photos, error) {
  if (error.code === 'photos_differ') {
    return [];
  }
  return photos.filter((_photo, index) => index !== error.details?.imageIndex);
}
