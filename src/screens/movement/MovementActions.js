import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Column, Text} from '../../components';
import {
  createExchangeLines,
  createReturnLine,
} from '../../domain/movementDraft';

/** `onStart(type, lines)` receives the lines for the `selected` assignments. */
export function MovementActions({equipment, selected, onStart}) {
  const {t} = useTranslation('movement');
  const {employee, assignments} = equipment;
  const hasNoAssignments = assignments.length === 0;
  const hasSeveralSelected = selected.length > 1;
  // With only one assignment there is nothing to choose.
  const targets = assignments.length === 1 ? assignments : selected;

  return (
    <Column gap="sm">
      {hasSeveralSelected && employee.active && (
        <Text variant="caption" color="secondary" align="center">
          {t('equipment.exchangeOneAtATime')}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('actions.return')}
          disabled={hasNoAssignments}
          onPress={() => onStart('return', targets.map(createReturnLine))}
        />
        <Button
          variant="secondary"
          label={t('actions.exchange')}
          disabled={hasNoAssignments || hasSeveralSelected || !employee.active}
          onPress={() =>
            onStart(
              'exchange',
              targets.flatMap(target => createExchangeLines(equipment, target)),
            )
          }
        />
        <Button
          label={t('actions.issue')}
          disabled={!employee.active}
          onPress={() => onStart('issue', [])}
        />
      </ButtonRow>
    </Column>
  );
}
