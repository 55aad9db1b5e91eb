import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  QueryView,
  Screen,
  SkeletonText,
  UnsavedChangesGuard,
} from '../../../components';
import {useEmployee} from '../../../queries/employees';
import {ConsentSignatureStep} from './ConsentSignatureStep';
import {ConsentTextStep} from './ConsentTextStep';
import {EnrolmentPhotoStep} from './EnrolmentPhotoStep';
import {EnrolmentResult} from './EnrolmentResult';
import {useEnrolmentPhotos} from './useEnrolmentPhotos';

export function FaceEnrolmentScreen({route, navigation}) {
  const {t} = useTranslation('adminEmployees');
  const query = useEmployee(route.params.employeeId);
  if (query.data) {
    return (
      <EnrolmentSteps
        employee={query.data}
        onClose={() => navigation.goBack()}
      />
    );
  }
  return (
    <Screen title={t('face.enrol')} leading="close">
      <QueryView query={query} skeleton={<SkeletonText />} />
    </Screen>
  );
}

/** The camera opens only after the employee has read and signed the consent. */
function EnrolmentSteps({employee, onClose}) {
  const [consentText, setConsentText] = useState(null);
  const [signatureBase64, setSignatureBase64] = useState(null);
  const enrolment = useEnrolmentPhotos(employee.id, {
    consentText,
    signatureBase64,
  });

  if (consentText === null) {
    return (
      <ConsentTextStep
        employee={employee}
        onAgree={setConsentText}
        onDecline={onClose}
      />
    );
  }
  if (signatureBase64 === null) {
    return (
      <ConsentSignatureStep
        employee={employee}
        onSign={setSignatureBase64}
        onBack={() => setConsentText(null)}
      />
    );
  }
  if (enrolment.result) {
    return <EnrolmentResult employee={enrolment.result} onClose={onClose} />;
  }
  return (
    <>
      <EnrolmentPhotoStep enrolment={enrolment} onClose={onClose} />
      <UnsavedChangesGuard isActive />
    </>
  );
}
