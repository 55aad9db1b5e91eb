import {
  buildIncomingLine,
  buildMovementInput,
  buildOutgoingLine,
} from '../../tests/support/builders';

const CONDITIONS = ['good', 'good', 'damaged', 'lost'];
const REASONS = ['size', 'worn', 'damage', 'expired', 'lost'];

function drawLines(random, type, {items, assignments}) {
  const drawOutgoingLine = (item, qty) =>
    buildOutgoingLine(item, {size: random.pickElement(item.sizes), qty});

  if (type === 'issue') {
    return items
      .slice(0, random.drawInteger(1, items.length))
      .map(item => drawOutgoingLine(item, random.drawInteger(1, 3)));
  }
  const assignment = random.pickElement(assignments);
  const qty = random.drawInteger(1, assignment.qty);
  if (type === 'return') {
    const condition = random.pickElement(CONDITIONS);
    return [buildIncomingLine(assignment, {qty, condition})];
  }
  return [
    buildIncomingLine(assignment, {qty, reason: random.pickElement(REASONS)}),
    drawOutgoingLine(
      items.find(({id}) => id === assignment.itemId),
      qty,
    ),
  ];
}

/** Confirms a random movement that is valid for what the device shows, and returns its input. */
export async function recordRandomMovement(services, options) {
  const {random, employees, signature, photo} = options;
  const employee = random.pickElement(employees);
  const equipment = await services.roster.getEmployeeEquipment(employee.id);
  const type =
    equipment.assignments.length === 0
      ? 'issue'
      : random.pickElement(['issue', 'return', 'exchange']);
  const lines = drawLines(random, type, equipment);
  const input = buildMovementInput(employee, type, lines);
  input.signatureBase64 = signature.toString('base64');

  const needsPhoto = lines.some(
    line => line.condition === 'damaged' || line.reason === 'damage',
  );
  const photoCount = random.drawInteger(needsPhoto ? 1 : 0, 2);
  const photoUri = `data:image/jpeg;base64,${photo.toString('base64')}`;
  while (input.photos.length < photoCount) {
    input.photos.push(await services.drafts.addPhoto(input.id, photoUri));
  }

  await services.movements.confirm(input);
  return input;
}
