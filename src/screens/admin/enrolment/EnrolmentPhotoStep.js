import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {CameraCapture} from '../../../components/camera/CameraCapture';
import {ENROLMENT_PHOTO_COUNT} from '../../../domain/faceEnrolment';
import {getErrorMessage} from '../../../formatting';

function getHint({photoNumber, canResend, isSending}, t) {
  if (isSending) {
    return t('enrolment.sending');
  }
  if (canResend) {
    return t('enrolment.notSent');
  }
  return photoNumber === 1
    ? t('enrolment.firstHint')
    : t('enrolment.secondHint');
}

export function EnrolmentPhotoStep({enrolment, onClose}) {
  const {t} = useTranslation('adminEmployees');
  const {photoNumber, canResend, isSending, error} = enrolment;
  return (
    <CameraCapture
      facing="front"
      hasFaceGuide
      purpose={t('enrolment.cameraPurpose')}
      title={t('face.enrol')}
      headerNote={t('enrolment.photoNumber', {
        number: photoNumber,
        total: ENROLMENT_PHOTO_COUNT,
      })}
      hint={getHint(enrolment, t)}
      hintDetail={!canResend && t('enrolment.hintDetail')}
      notice={error && getErrorMessage(error, t)}
      isBusy={isSending}
      hasShutter={!canResend}
      footer={
        canResend && (
          <Button
            icon="refresh"
            label={t('common:retry')}
            onPress={enrolment.resendPhotos}
          />
        )
      }
      onCapture={enrolment.addPhoto}
      onClose={onClose}
    />
  );
}
