import {useTranslation} from 'react-i18next';
import {
  ChipGroup,
  Column,
  Divider,
  QuantityStepper,
  Row,
  Text,
} from '../../../components';
import {findAssignment, findItem} from '../../../domain/kit';
import {
  EXCHANGE_REASONS,
  RETURN_CONDITIONS,
} from '../../../domain/movementDraft';

const FIELDS = {
  return: {name: 'condition', values: RETURN_CONDITIONS},
  exchange: {name: 'reason', values: EXCHANGE_REASONS},
};

/** The condition or reason of an item that comes back, and how many do. */
export function InLineFields({
  wizard: {draft, equipment},
  line,
  onChange,
  onChangeQty,
}) {
  const {t} = useTranslation('movement');
  const field = FIELDS[draft.type];
  const itemName = findItem(equipment, line.itemId).name;
  const heldQty = findAssignment(equipment, line.assignmentId).qty;
  const label = t(`items.fields.${field.name}`);

  return (
    <Column role="group" aria-label={itemName}>
      <Divider />
      <Text variant="label">{label}</Text>
      <ChipGroup
        label={label}
        value={line[field.name]}
        options={field.values.map(value => ({
          value,
          label: t(`${field.name}.${value}`),
        }))}
        onChange={value => onChange({[field.name]: value})}
      />
      {Math.max(heldQty, line.qty) > 1 && (
        <Row wrap justify="space-between">
          <Text variant="label">{t('items.qtyOfHeld', {heldQty})}</Text>
          <QuantityStepper
            label={itemName}
            value={line.qty}
            max={heldQty}
            onChange={onChangeQty}
          />
        </Row>
      )}
    </Column>
  );
}
