import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  Banner,
  Card,
  Grid,
  SideBySide,
  SignatureImage,
  Text,
} from '../../../components';
import {MovementLinesCard} from '../../../components/cards/MovementLinesCard';
import {usePlatform} from '../../../context/ServicesContext';
import {buildMovementInput, describeLines} from '../../../domain/movementDraft';
import {getSignatureUri} from '../../../domain/signature';
import {getErrorMessage} from '../../../formatting';
import {useConfirmMovement} from '../../../queries/movementRecording';
import {closeDraft} from '../../../store/movementDraftSlice';
import {EmployeeCard} from '../EmployeeCard';
import {PhotoTile} from './PhotoTiles';
import {WizardScreen} from './WizardScreen';

export function ReviewStep({wizard}) {
  const {t} = useTranslation('movement');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {haptics} = usePlatform();
  const confirmMovement = useConfirmMovement();
  const isConfirmingRef = useRef(false);
  const {draft, equipment} = wizard;
  const signatureUri = getSignatureUri(draft.signature);
  const isSaving = confirmMovement.isPending || confirmMovement.isSuccess;

  function showReceipt(movementId) {
    haptics.notifySuccess();
    // Going back from the receipt must lead Home, not into the finished wizard.
    const [tabsRoute] = navigation.getState().routes;
    const params = {
      movementId,
      identification: draft.identification,
      signatureUri,
    };
    navigation.reset({
      index: 1,
      routes: [tabsRoute, {name: 'Receipt', params}],
    });
    dispatch(closeDraft());
  }

  // Awaiting shows the receipt even if Back unmounts this step during the save.
  async function handleConfirm() {
    if (isConfirmingRef.current) {
      return;
    }
    isConfirmingRef.current = true;
    try {
      showReceipt(await confirmMovement.mutateAsync(buildMovementInput(draft)));
    } catch {
      // The banner shows `confirmMovement.error`, and Confirm works again.
      isConfirmingRef.current = false;
    }
  }

  return (
    <WizardScreen
      wizard={wizard}
      // The movement being saved already counts against the stock.
      problem={isSaving ? null : wizard.problem}
      secondaryAction={{disabled: isSaving}}
      primaryAction={{
        label: t('review.confirm'),
        loading: isSaving,
        onPress: handleConfirm,
      }}
      header={
        confirmMovement.error && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={t('review.notSaved', {
              reason: getErrorMessage(confirmMovement.error, t),
            })}
          />
        )
      }>
      <SideBySide
        start={
          <>
            <EmployeeCard
              employee={equipment.employee}
              identification={draft.identification}
            />
            <MovementLinesCard lines={describeLines(draft.lines, equipment)} />
            {draft.photos.length > 0 && (
              <Card title={t('steps.photos')}>
                <Grid columns={4}>
                  {draft.photos.map((photo, index) => (
                    <PhotoTile
                      key={photo.id}
                      photo={photo}
                      number={index + 1}
                    />
                  ))}
                </Grid>
              </Card>
            )}
          </>
        }
        end={
          <Card title={t('steps.signature')}>
            <Text variant="caption" color="secondary">
              {draft.signature.declaration}
            </Text>
            <SignatureImage uri={signatureUri} height={140} />
          </Card>
        }
      />
    </WizardScreen>
  );
}
