import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Avatar, Card, Column, Row, StatusPill, Text} from '../../components';
import {useFormat} from '../../formatting';

const METHOD_APPEARANCES = {
  face: {tone: 'success', icon: 'face-recognition'},
  manual: {tone: 'neutral', icon: 'badge-account-horizontal-outline'},
};

export function EmployeeCard({employee, identification: {identMethod}}) {
  const {t} = useTranslation('movement');
  const format = useFormat();

  return (
    <Card>
      <Row>
        <Avatar name={employee.name} size={64} />
        <Column gap="xs" style={styles.description}>
          <Text variant="heading">{employee.name}</Text>
          <Text variant="caption" color="secondary">
            {format.formatEmployeeSummary(employee)}
          </Text>
          <StatusPill
            {...METHOD_APPEARANCES[identMethod]}
            label={t(`equipment.identMethods.${identMethod}`)}
          />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({description: {flex: 1}});
