import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  ConfirmSheet,
  DetailGrid,
  IconBadge,
  ListRow,
} from '../../../components';
import {useFormat} from '../../../formatting';
import {useCancelDeletionRequest} from '../../../queries/deletionRequests';
import {ErasureSheet} from './ErasureSheet';

export function DeletionRequestCard({request}) {
  const {t} = useTranslation('adminEmployees');
  const format = useFormat();
  const {employee} = request;
  const isOpen = request.status === 'open';

  return (
    <Card>
      {isOpen ? (
        <ListRow
          leading={<Avatar name={employee.name} />}
          title={employee.name}
          subtitle={format.formatEmployeeSummary(employee)}
        />
      ) : (
        <ListRow
          muted
          leading={<IconBadge icon="account-off-outline" tone="neutral" />}
          title={t('common:deletedEmployee')}
          subtitle={t('erasure.erasedOn', {
            date: format.formatDate(request.completedAt),
          })}
        />
      )}
      <DetailGrid
        items={[
          {
            label: t('requests.requestedAt'),
            value: format.formatDate(request.requestedAt),
          },
          {label: t('requests.recordedBy'), value: request.recordedByName},
        ]}
      />
      {isOpen && <RequestActions request={request} />}
    </Card>
  );
}

function RequestActions({request}) {
  const {t} = useTranslation('adminEmployees');
  const cancelRequest = useCancelDeletionRequest();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={t('requests.cancel')}
          onPress={() => setOpenSheet('cancel')}
        />
        <Button
          compact
          label={t('requests.fulfil')}
          onPress={() => setOpenSheet('erase')}
        />
      </ButtonRow>
      <ErasureSheet
        employee={request.employee}
        visible={openSheet === 'erase'}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'cancel'}
        icon="undo"
        title={t('requests.cancelTitle')}
        message={t('requests.cancelMessage', {name: request.employee.name})}
        confirmLabel={t('requests.cancel')}
        cancelLabel={t('requests.keep')}
        onConfirm={() => cancelRequest.mutateAsync(request.id)}
        onClose={closeSheet}
      />
    </>
  );
}
