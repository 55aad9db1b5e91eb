import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {CameraCapture} from '../../../components/camera/CameraCapture';
import {ENROLMENT_PHOTO_COUNT} from '../../../domain/faceEnrolment';
import {getErrorMessage} from '../../../formatting';

export function EnrolmentPhotoStep({enrolment, onClose}) {
  const {t} = useTranslation('adminEmployees');
  const {photoNumber, canResend, isSending, error} = enrolment;
  const hint =
    photoNumber === 1 ? t('enrolment.firstHint') : t('enrolment.secondHint');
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
      hint={isSending ? t('enrolment.sending') : hint}
      hintDetail={t('enrolment.hintDetail')}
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
