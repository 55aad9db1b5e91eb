import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  DetailGrid,
  QueryView,
  SignatureImage,
  SkeletonText,
  Text,
} from '../../../components';
import {useFormat} from '../../../formatting';
import {useFaceConsent} from '../../../queries/employees';

export function ConsentSheet({employeeId, visible, onClose}) {
  const {t} = useTranslation('adminEmployees');
  return (
    <BottomSheet
      visible={visible}
      title={t('face.consentTitle')}
      footer={
        <Button
          variant="secondary"
          label={t('common:done')}
          onPress={onClose}
        />
      }
      onClose={onClose}>
      <SignedConsent employeeId={employeeId} />
    </BottomSheet>
  );
}

function SignedConsent({employeeId}) {
  const {t} = useTranslation('adminEmployees');
  const format = useFormat();
  return (
    <QueryView query={useFaceConsent(employeeId)} skeleton={<SkeletonText />}>
      {consent => (
        <>
          <Text>{consent.consentText}</Text>
          <SignatureImage uri={consent.signature} height={140} />
          <DetailGrid
            items={[
              {
                label: t('face.signedAt'),
                value: format.formatDateTime(consent.signedAt),
              },
              {label: t('requests.recordedBy'), value: consent.recordedByName},
            ]}
          />
        </>
      )}
    </QueryView>
  );
}
