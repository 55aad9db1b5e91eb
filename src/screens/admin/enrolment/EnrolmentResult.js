import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  CardList,
  ErrorBanner,
  ListRow,
  Screen,
  StateView,
  SuccessMotion,
} from '../../../components';
import {useFormat} from '../../../formatting';
import {useWithdrawConsent} from '../../../queries/employees';

export function EnrolmentResult({employee, onClose}) {
  const {t} = useTranslation('adminEmployees');
  if (employee.similarEmployees.length > 0) {
    return <SimilarFaceWarning employee={employee} onClose={onClose} />;
  }
  return (
    <Screen
      title={t('face.enrol')}
      leading="close"
      centered
      footer={<Button label={t('common:done')} onPress={onClose} />}>
      <SuccessMotion>
        <StateView
          large
          icon="face-recognition"
          tone="success"
          title={t('face.enrolled')}
          message={t('enrolment.doneMessage', {name: employee.name})}
        />
      </SuccessMotion>
    </Screen>
  );
}

function SimilarFaceWarning({employee, onClose}) {
  const {t} = useTranslation('adminEmployees');
  const format = useFormat();
  const withdrawConsent = useWithdrawConsent(employee.id);
  return (
    <Screen
      title={t('face.enrol')}
      leading="close"
      footer={
        <>
          <ErrorBanner error={withdrawConsent.error} />
          <Button
            variant="danger"
            label={t('enrolment.removeFace')}
            loading={withdrawConsent.isPending}
            onPress={() =>
              withdrawConsent.mutate(undefined, {onSuccess: onClose})
            }
          />
          <Button
            variant="secondary"
            label={t('enrolment.keepFace')}
            onPress={onClose}
          />
        </>
      }>
      <StateView
        icon="account-multiple-outline"
        tone="warning"
        title={t('enrolment.similarTitle')}
        message={t('enrolment.similarMessage', {name: employee.name})}
      />
      <CardList>
        {employee.similarEmployees.map(similar => (
          <ListRow
            key={similar.employeeId}
            leading={
              <Avatar name={similar.name} uri={similar.photo} size={64} />
            }
            title={similar.name}
            subtitle={format.formatEmployeeSummary(similar)}
          />
        ))}
      </CardList>
    </Screen>
  );
}
