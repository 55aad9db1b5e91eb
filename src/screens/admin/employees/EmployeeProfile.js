import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Avatar,
  Banner,
  Card,
  Column,
  Row,
  StatusPill,
  Text,
} from '../../../components';
import {EquipmentRecordButton} from '../../../components/buttons/EquipmentRecordButton';
import {useFormat} from '../../../formatting';
import {useReferencePhoto} from '../../../queries/employees';

export function EmployeeProfile({employee}) {
  const {t} = useTranslation('adminEmployees');
  const navigation = useNavigation();
  const format = useFormat();
  const photo = useReferencePhoto(employee);
  const status = employee.active
    ? {tone: 'success', icon: 'check', label: t('common:active')}
    : {
        tone: 'neutral',
        icon: 'pause-circle-outline',
        label: t('common:inactive'),
      };

  return (
    <>
      <Card>
        <Row gap="lg">
          <Avatar name={employee.name} uri={photo.data} size={72} />
          <Column gap="xs" align="flex-start" style={styles.identity}>
            <Text variant="heading">{employee.name}</Text>
            <Text variant="caption" color="secondary">
              {format.formatEmployeeSummary(employee)}
            </Text>
            <StatusPill {...status} />
          </Column>
        </Row>
        <EquipmentRecordButton employee={employee} />
      </Card>
      {employee.deletionRequestedAt && (
        <Banner
          icon="shield-account-outline"
          message={t('detail.deletionRequested', {
            date: format.formatDate(employee.deletionRequestedAt),
          })}
          onPress={() => navigation.navigate('AdminDataRequests')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({identity: {flex: 1}});
