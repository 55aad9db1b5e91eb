import {useTranslation} from 'react-i18next';
import {Button, Card, SectionHeader, StateView} from '../../components';
import {canExchangeInOneTap, findItem} from '../../domain/kit';
import {joinParts} from '../../formatting';
import {HeldAssignmentCard} from './HeldAssignmentCard';

export function AssignmentList({equipment, selectedIds, onToggle, onExchange}) {
  const {t} = useTranslation('movement');

  if (equipment.assignments.length === 0) {
    return (
      <Card>
        <StateView
          icon="hard-hat"
          title={t('equipment.emptyTitle')}
          message={t('equipment.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader
        title={joinParts(t('equipment.inUse'), equipment.assignments.length)}
      />
      {equipment.assignments.map(assignment => (
        <HeldAssignmentCard
          key={assignment.id}
          equipment={equipment}
          assignment={assignment}
          selected={selectedIds.includes(assignment.id)}
          onPress={() => onToggle(assignment.id)}>
          {canExchangeInOneTap(equipment, assignment) && (
            <Button
              compact
              variant="secondary"
              icon="swap-horizontal"
              label={t('equipment.replace')}
              aria-label={joinParts(
                t('equipment.replace'),
                findItem(equipment, assignment.itemId).name,
              )}
              onPress={() => onExchange(assignment)}
            />
          )}
        </HeldAssignmentCard>
      ))}
    </>
  );
}
