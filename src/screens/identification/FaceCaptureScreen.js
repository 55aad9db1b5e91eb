import {useIsFocused} from '@react-navigation/native';
import {useReducer, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../components';
import {CameraCapture} from '../../components/camera/CameraCapture';
import {usePlatform} from '../../context/ServicesContext';
import {
  buildFaceIdentification,
  getAttemptNumber,
  hasAttemptsLeft,
  INITIAL_FACE_ATTEMPTS,
  MAX_FACE_ATTEMPTS,
  reduceFaceAttempts,
} from '../../domain/identification';
import {useMatchFace} from '../../queries/faceMatch';
import {selectOrganisation} from '../../store/deviceSlice';
import {selectIsOnline} from '../../store/syncSlice';
import {CandidateSheet} from './CandidateSheet';
import {EmployeeSearchScreen} from './EmployeeSearchScreen';

const FAILED_OUTCOMES = [
  'notRecognised',
  'noFace',
  'wrongPerson',
  'unavailable',
];

function getHintKey(attempts, {isMatching, isOnline}) {
  if (isMatching) {
    return 'matching';
  }
  if (!hasAttemptsLeft(attempts)) {
    return 'noAttemptsLeft';
  }
  if (!isOnline) {
    return 'offline';
  }
  return FAILED_OUTCOMES.includes(attempts.outcome)
    ? attempts.outcome
    : 'ready';
}

function FaceCapture({navigation}) {
  const {t} = useTranslation('identification');
  const {haptics} = usePlatform();
  const isFocused = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  const matchFace = useMatchFace();
  const [attempts, dispatch] = useReducer(
    reduceFaceAttempts,
    INITIAL_FACE_ATTEMPTS,
  );

  function matchPhoto(photo) {
    matchFace.mutate(photo, {
      onSuccess(candidates) {
        dispatch({type: 'candidatesReceived', candidates});
        if (candidates.length > 0) {
          haptics.notifySuccess();
        }
      },
      onError: error => dispatch({type: 'matchFailed', errorCode: error.code}),
    });
  }

  function confirmCandidate(candidate) {
    navigation.replace('EmployeeEquipment', {
      employeeId: candidate.employeeId,
      identification: buildFaceIdentification(candidate),
    });
  }

  const manualSearchAction = {
    label: t('capture.searchManually'),
    onPress: () => navigation.replace('EmployeeSearch'),
  };
  const canCapture = isOnline && hasAttemptsLeft(attempts);
  const isManualSearchOffered =
    !canCapture || attempts.outcome === 'unavailable';
  const hintKey = getHintKey(attempts, {
    isMatching: matchFace.isPending,
    isOnline,
  });

  const footer = isManualSearchOffered ? (
    <Button icon="magnify" {...manualSearchAction} />
  ) : (
    <Button
      variant="onCamera"
      icon="badge-account-horizontal-outline"
      label={t('capture.noFaceOnFile')}
      onPress={() =>
        navigation.navigate('EmployeeSearch', {onlyWithoutFace: true})
      }
    />
  );

  return (
    <>
      <CameraCapture
        title={t('capture.title')}
        headerNote={t('capture.attempt', {
          number: getAttemptNumber(attempts),
          max: MAX_FACE_ATTEMPTS,
        })}
        facing="front"
        hasFaceGuide
        guideTone={['ready', 'matching'].includes(hintKey) ? null : 'warning'}
        hint={t(`capture.hints.${hintKey}.title`)}
        hintDetail={t(`capture.hints.${hintKey}.detail`)}
        purpose={t('capture.cameraPurpose')}
        hasShutter={canCapture}
        isActive={isFocused}
        isBusy={matchFace.isPending}
        fallbackAction={manualSearchAction}
        footer={footer}
        onCapture={matchPhoto}
        onClose={navigation.goBack}
      />
      <CandidateSheet
        candidates={isFocused ? attempts.candidates : []}
        onChoose={candidate => dispatch({type: 'candidateChosen', candidate})}
        onConfirm={confirmCandidate}
        onReject={() => dispatch({type: 'candidatesRejected'})}
      />
    </>
  );
}

/** Opens the camera, or manual search at once where no face can be matched. */
export function FaceCaptureScreen(screenProps) {
  const isMatchingOn = useSelector(selectOrganisation)?.faceMatchingEnabled;
  // A connection that comes and goes must not swap the screen under the operator.
  const [wasOnlineAtOpen] = useState(useSelector(selectIsOnline));

  return isMatchingOn && wasOnlineAtOpen ? (
    <FaceCapture {...screenProps} />
  ) : (
    <EmployeeSearchScreen {...screenProps} />
  );
}
