import {Avatar, ListRow, Row} from '../../../components';
import {useFormat} from '../../../formatting';

/** An employee with a line of pills (`children`), which opens their page. */
export function EmployeeRow({employee, children, ...rowProps}) {
  const format = useFormat();
  return (
    <ListRow
      leading={<Avatar name={employee.name} />}
      title={employee.name}
      subtitle={format.formatEmployeeSummary(employee)}
      chevron
      {...rowProps}>
      <Row gap="xs" wrap>
        {children}
      </Row>
    </ListRow>
  );
}
