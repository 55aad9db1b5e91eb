import {useTranslation} from 'react-i18next';
import {Avatar, ListRow, Row} from '../../../components';
import {joinParts} from '../../../formatting';

/** An employee with a line of pills (`children`), which opens their page. */
export function EmployeeRow({employee, selection, children}) {
  const {t} = useTranslation('reports');
  return (
    <ListRow
      leading={<Avatar name={employee.name} />}
      title={employee.name}
      subtitle={joinParts(
        employee.department,
        t('common:badgeNamed', {badgeNo: employee.badgeNo}),
      )}
      chevron
      selected={employee.id === selection.selectedId}
      onPress={() => selection.openDetail(employee.id)}>
      <Row gap="xs" wrap>
        {children}
      </Row>
    </ListRow>
  );
}
