import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Text} from '../../../components';
import {getEquippedShare, getEquippedTone} from '../../../domain/compliance';
import {ShareRow} from './ShareRow';

const COLLAPSED_ROW_COUNT = 6;

/** @param {{departments: object[], isPointSelected: boolean}} props least equipped first */
export function DepartmentsCard({departments, isPointSelected}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDepartments = isExpanded
    ? departments
    : departments.slice(0, COLLAPSED_ROW_COUNT);

  if (departments.length === 0) {
    return (
      <Card title={t('overview.byDepartment')}>
        <Text color="secondary">{t('overview.noRequirements')}</Text>
        <Button
          variant="secondary"
          compact
          label={t('overview.setRequirements')}
          onPress={() => navigation.navigate('AdminRequirements')}
        />
      </Card>
    );
  }

  return (
    <Card title={t('overview.byDepartment')}>
      <View>
        {visibleDepartments.map(row => (
          <DepartmentRow key={row.department} row={row} />
        ))}
      </View>
      {visibleDepartments.length < departments.length && (
        <Button
          variant="text"
          compact
          label={t('overview.showAllDepartments', {total: departments.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isPointSelected && (
        <Text variant="caption" color="secondary">
          {t('overview.coversAllPoints')}
        </Text>
      )}
    </Card>
  );
}

function DepartmentRow({row}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const {department, equippedCount, employeeCount} = row;
  const share = getEquippedShare(row);
  return (
    <ShareRow
      label={department}
      detail={t('overview.part', {part: equippedCount, total: employeeCount})}
      share={share}
      tone={getEquippedTone(share)}
      onPress={() => navigation.navigate('AdminUnequipped', {department})}
    />
  );
}
