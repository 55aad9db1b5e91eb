import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Grid, SectionHeader} from '../../../components';
import {findAssignment} from '../../../domain/kit';
import {
  createReturnLine,
  removeLine,
  updateLine,
} from '../../../domain/movementDraft';
import {setLines} from '../../../store/movementDraftSlice';
import {useIsWide} from '../../../theme';
import {HeldAssignmentCard} from '../HeldAssignmentCard';
import {ClosedLineBanner} from './ClosedLineBanner';
import {InLineFields} from './InLineFields';
import {WizardScreen} from './WizardScreen';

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
    const changeLine = changes =>
      dispatch(setLines(updateLine(lines, line.id, changes)));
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
        {line && (
          <InLineFields
            wizard={wizard}
            line={line}
            onChange={changeLine}
            onChangeQty={qty => changeLine({qty})}
          />
        )}
      </HeldAssignmentCard>
    );
  }

  return (
    <WizardScreen wizard={wizard}>
      <SectionHeader title={t('items.returnHeading')} />
      {closedLines.map(line => (
        <ClosedLineBanner
          key={line.id}
          equipment={equipment}
          line={line}
          onRemove={() => dispatch(setLines(removeLine(lines, line.id)))}
        />
      ))}
      <Grid columns={isWide ? 2 : 1}>{assignments.map(renderAssignment)}</Grid>
    </WizardScreen>
  );
}
