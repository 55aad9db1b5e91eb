import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {CardList, SectionHeader} from '../../../components';
import {useMovements} from '../../../queries/movements';
import {AdminMovementRow} from '../movements/AdminMovementRow';
import {SectionContent} from './SectionContent';

const RECENT_MOVEMENT_COUNT = 5;

export function EmployeeHistory({employee}) {
  const {t} = useTranslation('adminEmployees');
  const navigation = useNavigation();
  const movements = useMovements({
    employeeId: employee.id,
    limit: RECENT_MOVEMENT_COUNT,
  });
  const filters = {
    employeeId: employee.id,
    employeeName: employee.name ?? t('common:deletedEmployee'),
  };
  const showAllAction = {
    label: t('history.showAll'),
    onPress: () => navigation.navigate('AdminMovements', {filters}),
  };

  return (
    <>
      <SectionHeader
        title={t('history.title')}
        action={movements.hasNextPage && showAllAction}
      />
      <SectionContent
        query={movements}
        emptyIcon="history"
        emptyTitle={t('history.empty')}>
        <CardList>
          {movements.items.map(movement => (
            <AdminMovementRow
              key={movement.id}
              movement={movement}
              showsEmployee={false}
              onPress={() =>
                navigation.navigate('AdminMovement', {movementId: movement.id})
              }
            />
          ))}
        </CardList>
      </SectionContent>
    </>
  );
}
