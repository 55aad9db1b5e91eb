import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  ActivityArea,
  Banner,
  Button,
  Column,
  DetailGrid,
  IconBadge,
  QueryView,
  Row,
  Screen,
  SignatureImage,
  SuccessMotion,
  SyncBadge,
  Text,
} from '../../components';
import {MovementLinesCard} from '../../components/cards/MovementLinesCard';
import {addDueDates} from '../../domain/movementDraft';
import {
  getErrorMessage,
  joinParts,
  useCalendar,
  useFormat,
} from '../../formatting';
import {useLocalMovement} from '../../queries/history';
import {useEmployeeEquipment, usePointStock} from '../../queries/roster';
import {selectIsOnline} from '../../store/syncSlice';
import {spacing} from '../../theme';
import {useIdleReset} from './useIdleReset';

const SAVED_MARK = {icon: 'check-bold', tone: 'success'};
const FAILED_MARK = {icon: 'alert-outline', tone: 'warning'};

function SyncBanner({movement}) {
  const {t} = useTranslation('movement');
  const isOnline = useSelector(selectIsOnline);

  if (movement.syncState === 'failed') {
    const reason = getErrorMessage(movement.serverError, t);
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={t('receipt.failed', {reason})}
      />
    );
  }
  return !isOnline && movement.syncState !== 'sent' ? (
    <Banner icon="cloud-off-outline" message={t('receipt.offline')} />
  ) : null;
}

function ReceiptDetails({movement, signatureUri}) {
  const {t} = useTranslation('movement');
  const format = useFormat();
  const {timeZone} = useCalendar();
  const items = usePointStock().data?.items ?? [];
  const employee = useEmployeeEquipment(movement.employeeId).data?.employee;
  const {handedOverAt} = movement;
  const lines = addDueDates(movement.lines, {
    items,
    handedOverAt,
    timeZone,
  });

  return (
    <>
      <Column gap="xs" style={styles.heading}>
        <SuccessMotion style={styles.mark}>
          <IconBadge
            {...(movement.syncState === 'failed' ? FAILED_MARK : SAVED_MARK)}
            size={96}
          />
        </SuccessMotion>
        <Text variant="display" align="center" role="heading">
          {t(`receipt.titles.${movement.type}`)}
        </Text>
        <Text color="secondary" align="center">
          {joinParts(
            format.formatMovementEmployee(movement),
            employee?.department,
          )}
        </Text>
      </Column>
      <SyncBanner movement={movement} />
      <MovementLinesCard lines={lines}>
        <DetailGrid
          items={[
            {
              label: t('receipt.time'),
              value: format.formatDateTime(handedOverAt),
            },
            {label: t('receipt.point'), value: movement.pointName},
            {
              label: t('receipt.sync'),
              value: <SyncBadge state={movement.syncState} />,
            },
            {
              label: t('steps.signature'),
              value: <SignatureImage uri={signatureUri} height={52} />,
            },
            {
              label: t('receipt.movementId'),
              value: movement.id,
              fullWidth: true,
            },
          ]}
        />
      </MovementLinesCard>
    </>
  );
}

export function ReceiptScreen({navigation, route}) {
  const {movementId, identification, signatureUri} = route.params;
  const {t} = useTranslation('movement');
  const query = useLocalMovement(movementId);
  const recordActivity = useIdleReset();

  const footer = (
    <Row gap="sm" wrap>
      <Button
        variant="secondary"
        label={t('receipt.sameEmployee')}
        disabled={!query.data}
        style={styles.secondaryButton}
        onPress={() =>
          navigation.replace('EmployeeEquipment', {
            employeeId: query.data.employeeId,
            identification,
          })
        }
      />
      <Button
        label={t('common:next')}
        style={styles.primaryButton}
        onPress={() => navigation.popTo('Tabs', {screen: 'Home'})}
      />
    </Row>
  );

  return (
    <ActivityArea onActivity={recordActivity}>
      <Screen leading="none" footer={footer}>
        <QueryView query={query}>
          {movement =>
            movement && (
              <ReceiptDetails movement={movement} signatureUri={signatureUri} />
            )
          }
        </QueryView>
      </Screen>
    </ActivityArea>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.sm},
  primaryButton: {flexGrow: 12},
  secondaryButton: {flexGrow: 1},
  mark: {alignSelf: 'center', marginBottom: spacing.sm},
});
