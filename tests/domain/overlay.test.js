import caseTable from '../../test-cases/movement-effects.json';
import {applyMovements} from '../../src/domain/overlay';

const {timeZone, items, cases} = caseTable;
const employeeId = 'employee';
const pointId = 'point';

function applyCase({stock = [], assignments = [], movements}) {
  return applyMovements(
    {
      pointId,
      timeZone,
      items,
      stock,
      assignments: assignments.map(row => ({employeeId, ...row})),
    },
    movements.map(({handedOverAt, ...movement}) => ({
      employeeId,
      pointId,
      createdAt: handedOverAt,
      ...movement,
    })),
  );
}

function describeEffects({stock, assignments}) {
  return {
    stock: stock.map(({itemId, size, qty}) => [itemId, size, qty]).sort(),
    assignments: assignments
      .map(({id, itemId, size, qty, issuedAt, dueAt}) => [
        id,
        itemId,
        size,
        qty,
        new Date(issuedAt),
        new Date(dueAt),
      ])
      .sort(),
  };
}

test.each(cases)('$name', testCase => {
  expect(describeEffects(applyCase(testCase))).toEqual(
    describeEffects(testCase.expected),
  );
});

describe('a movement that the server will not apply', () => {
  const gloves = {itemId: 'gloves', size: 'M'};
  const stock = [{...gloves, qty: 1}];
  const handedOverAt = '2026-03-10T12:00:00Z';
  const issue = {
    type: 'issue',
    handedOverAt,
    lines: [{...gloves, id: 'line', qty: 2, direction: 'out'}],
  };

  test('never takes the stock below zero', () => {
    expect(applyCase({stock, movements: [issue]}).stock[0].qty).toBe(0);
  });

  test("leaves this point's stock if it was recorded at another", () => {
    const movements = [{...issue, pointId: 'other'}];

    expect(applyCase({stock, movements}).stock[0].qty).toBe(1);
  });

  test('does not restock an assignment that another device took back', () => {
    const line = {
      ...gloves,
      assignmentId: 'closed',
      qty: 1,
      direction: 'in',
      condition: 'good',
    };
    const movements = [{type: 'return', handedOverAt, lines: [line]}];

    expect(applyCase({stock, movements}).stock[0].qty).toBe(1);
  });
});
