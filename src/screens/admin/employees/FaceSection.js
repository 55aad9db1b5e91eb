import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  ConfirmSheet,
  IconBadge,
  ListRow,
  useToast,
} from '../../../components';
import {useFormat} from '../../../formatting';
import {useWithdrawConsent} from '../../../queries/employees';
import {ConsentSheet} from './ConsentSheet';

export function FaceSection({employee}) {
  const navigation = useNavigation();
  const enrolFace = () =>
    navigation.navigate('AdminFaceEnrolment', {employeeId: employee.id});
  return (
    <Card>
      {employee.hasFace ? (
        <EnrolledFace employee={employee} onEnrol={enrolFace} />
      ) : (
        <MissingFace employee={employee} onEnrol={enrolFace} />
      )}
    </Card>
  );
}

function MissingFace({employee, onEnrol}) {
  const {t} = useTranslation('adminEmployees');
  return (
    <>
      <ListRow
        leading={<IconBadge icon="face-recognition" tone="neutral" />}
        title={t('face.missing')}
        subtitle={
          employee.active
            ? t('face.missingMessage')
            : t('errors.enrolment_needs_active_employee')
        }
      />
      {employee.active && (
        <Button compact label={t('face.enrol')} onPress={onEnrol} />
      )}
    </>
  );
}

function EnrolledFace({employee, onEnrol}) {
  const {t} = useTranslation('adminEmployees');
  const format = useFormat();
  const showToast = useToast();
  const withdrawConsent = useWithdrawConsent(employee.id);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const subtitle = employee.faceExpiresAt
    ? t('face.expiresOn', {date: format.formatDate(employee.faceExpiresAt)})
    : t('face.signedOn', {date: format.formatDate(employee.faceConsentAt)});

  async function handleWithdraw() {
    await withdrawConsent.mutateAsync();
    showToast(t('face.erased'));
  }

  return (
    <>
      <ListRow
        chevron
        leading={<IconBadge icon="face-recognition" tone="success" />}
        title={t('face.enrolled')}
        subtitle={subtitle}
        onPress={() => setOpenSheet('consent')}
      />
      <ButtonRow>
        {employee.active && (
          <Button
            compact
            variant="secondary"
            label={t('face.enrolAgain')}
            onPress={onEnrol}
          />
        )}
        <Button
          compact
          variant="secondary"
          label={t('face.erase')}
          onPress={() => setOpenSheet('withdraw')}
        />
      </ButtonRow>
      <ConsentSheet
        employeeId={employee.id}
        visible={openSheet === 'consent'}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'withdraw'}
        destructive
        icon="face-recognition"
        title={t('face.withdrawTitle')}
        message={t('face.withdrawMessage', {name: employee.name})}
        confirmLabel={t('face.withdraw')}
        onConfirm={handleWithdraw}
        onClose={closeSheet}
      />
    </>
  );
}
