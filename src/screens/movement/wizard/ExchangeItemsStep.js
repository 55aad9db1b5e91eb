import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  Button,
  CategoryIcon,
  Grid,
  SectionHeader,
  SelectSheet,
  SideBySide,
} from '../../../components';
import {getTotalStockQty} from '../../../domain/issueOptions';
import {findAssignment, findItem} from '../../../domain/kit';
import {
  createExchangeLines,
  createOutLine,
  setExchangeQty,
  updateLine,
} from '../../../domain/movementDraft';
import {setLines} from '../../../store/movementDraftSlice';
import {useIsWide} from '../../../theme';
import {HeldAssignmentCard} from '../HeldAssignmentCard';
import {ClosedLineBanner} from './ClosedLineBanner';
import {InLineFields} from './InLineFields';
import {OutLineCard} from './OutLineCard';
import {WizardScreen} from './WizardScreen';

function AssignmentChoice({equipment, onChangeLines}) {
  const {t} = useTranslation('movement');
  const isWide = useIsWide();
  return (
    <>
      <SectionHeader title={t('items.exchangeHeading')} />
      <Grid columns={isWide ? 2 : 1}>
        {equipment.assignments.map(assignment => (
          <HeldAssignmentCard
            key={assignment.id}
            role="radio"
            equipment={equipment}
            assignment={assignment}
            onPress={() =>
              onChangeLines(createExchangeLines(equipment, assignment))
            }
          />
        ))}
      </Grid>
    </>
  );
}

function OldItem({wizard, line, onChangeLines}) {
  const {t} = useTranslation('movement');
  const {draft, equipment} = wizard;
  const assignment = findAssignment(equipment, line.assignmentId);
  const clearLines = () => onChangeLines([]);

  if (!assignment) {
    return (
      <ClosedLineBanner
        equipment={equipment}
        line={line}
        onRemove={clearLines}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('items.oldItem')}
        action={
          equipment.assignments.length > 1
            ? {label: t('items.changeOldItem'), onPress: clearLines}
            : undefined
        }
      />
      <HeldAssignmentCard equipment={equipment} assignment={assignment}>
        <InLineFields
          wizard={wizard}
          line={line}
          onChange={changes =>
            onChangeLines(updateLine(draft.lines, line.id, changes))
          }
          onChangeQty={qty => onChangeLines(setExchangeQty(draft.lines, qty))}
        />
      </HeldAssignmentCard>
    </>
  );
}

function NewItem({wizard, onChangeLines}) {
  const {t} = useTranslation('movement');
  const {draft, equipment} = wizard;
  const [inLine, outLine] = draft.lines;
  const [isChoosing, setIsChoosing] = useState(false);
  const chooseAction = {
    label: t('items.changeNewItem'),
    onPress: () => setIsChoosing(true),
  };

  const options = equipment.items
    .filter(item => item.active)
    .map(item => ({
      value: item.id,
      label: item.name,
      description: t('items.inStock', {
        count: getTotalStockQty(equipment.stock, item),
      }),
      leading: <CategoryIcon category={item.category} />,
    }));

  function chooseItem(itemId) {
    const item = findItem(equipment, itemId);
    onChangeLines([
      inLine,
      createOutLine(equipment.employee, item, inLine.qty),
    ]);
    setIsChoosing(false);
  }

  return (
    <>
      <SectionHeader
        title={t('items.newItem')}
        action={outLine && chooseAction}
      />
      {outLine ? (
        <OutLineCard
          wizard={wizard}
          line={outLine}
          isQtyFixed
          onChange={changes =>
            onChangeLines(updateLine(draft.lines, outLine.id, changes))
          }
        />
      ) : (
        <Button
          {...chooseAction}
          variant="secondary"
          icon="plus"
          label={t('problems.replacementRequired')}
        />
      )}
      <SelectSheet
        visible={isChoosing}
        title={t('items.newItem')}
        options={options}
        value={outLine?.itemId}
        onSelect={chooseItem}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

export function ExchangeItemsStep({wizard}) {
  const dispatch = useDispatch();
  const [inLine] = wizard.draft.lines;
  const changeLines = lines => dispatch(setLines(lines));

  return (
    <WizardScreen wizard={wizard}>
      {inLine ? (
        <SideBySide
          start={
            <OldItem
              wizard={wizard}
              line={inLine}
              onChangeLines={changeLines}
            />
          }
          end={<NewItem wizard={wizard} onChangeLines={changeLines} />}
        />
      ) : (
        <AssignmentChoice
          equipment={wizard.equipment}
          onChangeLines={changeLines}
        />
      )}
    </WizardScreen>
  );
}
