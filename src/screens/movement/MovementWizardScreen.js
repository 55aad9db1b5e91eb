import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ActivityArea, ConfirmSheet} from '../../components';
import {findDraftProblem} from '../../domain/draftValidation';
import {WIZARD_STEPS} from '../../domain/movementDraft';
import {selectDraft, setStep} from '../../store/movementDraftSlice';
import {EquipmentLoader} from './EquipmentLoader';
import {useIdleReset} from './useIdleReset';
import {ExchangeItemsStep} from './wizard/ExchangeItemsStep';
import {IssueItemsStep} from './wizard/IssueItemsStep';
import {PhotosStep} from './wizard/PhotosStep';
import {ReturnItemsStep} from './wizard/ReturnItemsStep';
import {ReviewStep} from './wizard/ReviewStep';
import {SignatureStep} from './wizard/SignatureStep';
import {useDraftStorage} from './wizard/useDraftStorage';

const ITEMS_STEPS = {
  issue: IssueItemsStep,
  return: ReturnItemsStep,
  exchange: ExchangeItemsStep,
};
const LATER_STEPS = {
  photos: PhotosStep,
  signature: SignatureStep,
  review: ReviewStep,
};

/**
 * The one prop of every step.
 * @typedef {object} Wizard
 * @property {import('../../domain/movementDraft').Draft} draft
 * @property {import('../../domain/kit').Equipment} equipment
 * @property {?object} problem what blocks the current step
 * @property {?Error} saveError why the draft could not be stored
 * @property {function} goNext
 * @property {function} goBack
 * @property {function} goToStep
 * @property {function} requestClose
 * @property {function} recordActivity
 */

function MovementWizard({draft}) {
  const {t} = useTranslation('movement');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {saveError, refreshDraft, discardDraft} = useDraftStorage(draft);
  const resetIdleTime = useIdleReset(discardDraft);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const stepIndex = WIZARD_STEPS.indexOf(draft.step);

  // A screen reader edits the draft without touching the screen.
  useEffect(resetIdleTime, [draft, resetIdleTime]);

  usePreventRemove(true, ({data: {action}}) => {
    if (action.type === 'GO_BACK') {
      goBack();
    } else {
      navigation.dispatch(action);
    }
  });

  function recordActivity() {
    resetIdleTime();
    refreshDraft();
  }

  function goToStep(step) {
    dispatch(setStep(step));
  }

  function goNext() {
    goToStep(WIZARD_STEPS[stepIndex + 1]);
  }

  function goBack() {
    if (stepIndex > 0) {
      goToStep(WIZARD_STEPS[stepIndex - 1]);
    } else {
      requestClose();
    }
  }

  function requestClose() {
    if (draft.lines.length > 0 || draft.photos.length > 0) {
      setIsConfirmingDiscard(true);
    } else {
      close();
    }
  }

  function close() {
    discardDraft();
    navigation.pop();
  }

  const Step = LATER_STEPS[draft.step] ?? ITEMS_STEPS[draft.type];
  const controls = {
    saveError,
    goNext,
    goBack,
    goToStep,
    requestClose,
    recordActivity,
  };

  return (
    <ActivityArea onActivity={recordActivity}>
      <EquipmentLoader employeeId={draft.employeeId} onLeave={close}>
        {equipment => (
          <Step
            wizard={{
              ...controls,
              draft,
              equipment,
              problem: findDraftProblem(draft, equipment, draft.step),
            }}
          />
        )}
      </EquipmentLoader>
      <ConfirmSheet
        destructive
        visible={isConfirmingDiscard}
        icon="trash-can-outline"
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={close}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </ActivityArea>
  );
}

export function MovementWizardScreen() {
  const draft = useSelector(selectDraft);
  return draft && <MovementWizard draft={draft} />;
}
