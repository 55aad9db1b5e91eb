import {useEffect, useRef, useState} from 'react';
import {usePlatform} from '../../../context/ServicesContext';
import {
  ENROLMENT_PHOTO_COUNT,
  selectUsablePhotos,
} from '../../../domain/faceEnrolment';
import {useEnrolFace} from '../../../queries/employees';

/** Collects the photos, and sends them with `consent` whenever there are enough. */
export function useEnrolmentPhotos(employeeId, consent) {
  const {files} = usePlatform();
  const enrolFace = useEnrolFace(employeeId);
  const [photos, setPhotos] = useState([]);
  const capturedUris = useRef([]);

  useEffect(() => {
    const uris = capturedUris.current;
    return () => uris.forEach(uri => files.discardTemporary(uri));
  }, [files]);

  function sendPhotos(sentPhotos) {
    enrolFace.mutate(
      {...consent, photos: sentPhotos},
      {onError: error => setPhotos(selectUsablePhotos(sentPhotos, error))},
    );
  }

  function addPhoto(photo) {
    const nextPhotos = [...photos, photo];
    capturedUris.current.push(photo.uri);
    setPhotos(nextPhotos);
    enrolFace.reset();
    if (nextPhotos.length === ENROLMENT_PHOTO_COUNT) {
      sendPhotos(nextPhotos);
    }
  }

  return {
    photoNumber: Math.min(photos.length + 1, ENROLMENT_PHOTO_COUNT),
    canResend: enrolFace.isError && photos.length === ENROLMENT_PHOTO_COUNT,
    isSending: enrolFace.isPending,
    error: enrolFace.error,
    result: enrolFace.data,
    addPhoto,
    resendPhotos: () => sendPhotos(photos),
  };
}
