import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  ErrorBanner,
  Grid,
  SectionHeader,
  SideBySide,
  Text,
} from '../../../components';
import {CameraCapture} from '../../../components/camera/CameraCapture';
import {CameraModal} from '../../../components/camera/CameraModal';
import {MovementLinesCard} from '../../../components/cards/MovementLinesCard';
import {canAddPhoto, isPhotoRequired} from '../../../domain/draftValidation';
import {describeLines, MAX_PHOTO_COUNT} from '../../../domain/movementDraft';
import {
  useAddDraftPhoto,
  useRemoveDraftPhoto,
} from '../../../queries/draftPhotos';
import {useIsWide} from '../../../theme';
import {AddPhotoTile, PhotoTile} from './PhotoTiles';
import {WizardScreen} from './WizardScreen';

const MAX_EXPANDED_LINE_COUNT = 3;

export function PhotosStep({wizard}) {
  const {t} = useTranslation('movement');
  const isWide = useIsWide();
  const {draft, equipment} = wizard;
  const addPhoto = useAddDraftPhoto(draft.id);
  const removePhoto = useRemoveDraftPhoto();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const closeCamera = () => setIsCameraOpen(false);

  const lineSummary = (
    <>
      {isWide && <SectionHeader title={t('steps.items')} />}
      <MovementLinesCard
        lines={describeLines(draft.lines, equipment)}
        isDense={draft.lines.length > MAX_EXPANDED_LINE_COUNT}
      />
      {isPhotoRequired(draft) && draft.photos.length === 0 && (
        <Banner icon="camera-outline" message={t('photos.required')} />
      )}
    </>
  );
  const photoGrid = (
    <>
      <SectionHeader
        title={t('steps.photos')}
        trailing={t('photos.count', {
          number: draft.photos.length,
          max: MAX_PHOTO_COUNT,
        })}
      />
      {!isPhotoRequired(draft) && (
        <Text color="secondary">{t('photos.optional')}</Text>
      )}
      <ErrorBanner error={addPhoto.error} />
      <Grid columns={isWide ? 3 : 2}>
        {draft.photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            number={index + 1}
            onRemove={() => removePhoto.mutate(photo)}
          />
        ))}
        {canAddPhoto(draft) && (
          <AddPhotoTile onPress={() => setIsCameraOpen(true)} />
        )}
      </Grid>
    </>
  );

  return (
    <WizardScreen wizard={wizard}>
      <SideBySide start={lineSummary} end={photoGrid} />
      <CameraModal visible={isCameraOpen} onClose={closeCamera}>
        <CameraCapture
          title={t('photos.cameraTitle')}
          hint={t('photos.cameraHint')}
          isBusy={addPhoto.isPending}
          onCapture={photo => addPhoto.mutate(photo, {onSettled: closeCamera})}
          onClose={closeCamera}
        />
      </CameraModal>
    </WizardScreen>
  );
}
