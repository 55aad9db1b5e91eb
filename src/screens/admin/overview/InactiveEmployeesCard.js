import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {CardList, IconBadge, ListRow, Text} from '../../../components';
import {useFormat} from '../../../formatting';

export function InactiveEmployeesCard({employeeCount, pointId}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <CardList>
      <ListRow
        leading={
          <IconBadge
            icon="account-arrow-right-outline"
            tone={employeeCount > 0 ? 'warning' : 'neutral'}
          />
        }
        title={t('inactiveEmployees.title')}
        subtitle={t('inactiveEmployees.description')}
        trailing={
          <Text variant="heading">{format.formatNumber(employeeCount)}</Text>
        }
        chevron
        onPress={() => navigation.navigate('AdminInactiveEmployees', {pointId})}
      />
    </CardList>
  );
}
