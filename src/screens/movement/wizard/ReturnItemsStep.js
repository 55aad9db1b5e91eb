import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  Card,
  CategoryIcon,
  ListRow,
  SectionHeader,
  SideBySide,
  StateView,
} from '../../../components';
import {findAssignment, findItem} from '../../../domain/kit';
import {
  createReturnLine,
  removeLine,
  updateLine,
} from '../../../domain/movementDraft';
import {joinParts, useFormat} from '../../../formatting';
import {setLines} from '../../../store/movementDraftSlice';
import {useIsWide} from '../../../theme';
import {HeldAssignmentCard} from '../HeldAssignmentCard';
import {ClosedLineBanner} from './ClosedLineBanner';
import {InLineFields} from './InLineFields';
import {WizardScreen} from './WizardScreen';

function ReturnLineFields({wizard, line}) {
  const dispatch = useDispatch();
  const changeLine = changes =>
    dispatch(setLines(updateLine(wizard.draft.lines, line.id, changes)));
  return (
    <InLineFields
      wizard={wizard}
      line={line}
      onChange={changeLine}
      onChangeQty={qty => changeLine({qty})}
    />
  );
}

/** The lines so far, for the pane beside the assignments. */
function ChosenLines({wizard, lines}) {
  const {t} = useTranslation('movement');
  const format = useFormat();
  return (
    <>
      <SectionHeader
        title={joinParts(t('items.returningHeading'), lines.length)}
      />
      {lines.map(line => {
        const item = findItem(wizard.equipment, line.itemId);
        return (
          <Card key={line.id}>
            <ListRow
              leading={<CategoryIcon category={item.category} />}
              title={item.name}
              subtitle={format.formatSize(line.size)}
            />
            <ReturnLineFields wizard={wizard} line={line} />
          </Card>
        );
      })}
      {lines.length === 0 && (
        <Card>
          <StateView
            icon="tray-arrow-down"
            title={t('items.noneChosenTitle')}
            message={t('items.noneChosenMessage')}
          />
        </Card>
      )}
    </>
  );
}

export function ReturnItemsStep({wizard}) {
  const {t} = useTranslation('movement');
  const dispatch = useDispatch();
  const isWide = useIsWide();
  const {equipment} = wizard;
  const {lines} = wizard.draft;
  // What was selected before the step opened comes first, and then no card moves.
  const [pinnedIds] = useState(() => lines.map(line => line.assignmentId));
  const isPinned = assignment => pinnedIds.includes(assignment.id);
  const assignments = [
    ...equipment.assignments.filter(isPinned),
    ...equipment.assignments.filter(assignment => !isPinned(assignment)),
  ];
  const closedLines = lines.filter(
    line => !findAssignment(equipment, line.assignmentId),
  );

  function renderAssignment(assignment) {
    const line = lines.find(({assignmentId}) => assignmentId === assignment.id);
    const toggleLine = () =>
      dispatch(
        setLines(
          line
            ? removeLine(lines, line.id)
            : [...lines, createReturnLine(assignment)],
        ),
      );

    return (
      <HeldAssignmentCard
        key={assignment.id}
        equipment={equipment}
        assignment={assignment}
        selected={Boolean(line)}
        onPress={toggleLine}>
        {line && !isWide && <ReturnLineFields wizard={wizard} line={line} />}
      </HeldAssignmentCard>
    );
  }

  const heldEquipment = (
    <>
      <SectionHeader title={t('items.returnHeading')} />
      {closedLines.map(line => (
        <ClosedLineBanner
          key={line.id}
          equipment={equipment}
          line={line}
          onRemove={() => dispatch(setLines(removeLine(lines, line.id)))}
        />
      ))}
      {assignments.map(renderAssignment)}
    </>
  );
  const openLines = lines.filter(line => !closedLines.includes(line));

  return (
    <WizardScreen wizard={wizard}>
      <SideBySide
        start={heldEquipment}
        end={isWide && <ChosenLines wizard={wizard} lines={openLines} />}
      />
    </WizardScreen>
  );
}
