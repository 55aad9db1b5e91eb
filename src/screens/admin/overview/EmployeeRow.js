import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar, ListRow, Row} from '../../../components';
import {joinParts} from '../../../formatting';

/** An employee with a line of pills (`children`), which opens their page. */
export function EmployeeRow({employee, children}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={employee.name} />}
      title={employee.name}
      subtitle={joinParts(
        employee.department,
        t('common:badgeNamed', {badgeNo: employee.badgeNo}),
      )}
      chevron
      onPress={() =>
        navigation.navigate('AdminEmployee', {employeeId: employee.id})
      }>
      <Row gap="xs" wrap>
        {children}
      </Row>
    </ListRow>
  );
}
