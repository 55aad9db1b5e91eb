import {screen} from '@testing-library/react-native';
import {openAdminTile} from '../../support/adminMenu';

function openEntry(overrides) {
  const entry = {
    id: 1,
    createdAt: '2027-01-10T06:42:00Z',
    actorName: 'Dana Reyes',
    subjectId: 'subject-1',
    subjectName: 'North Gate',
    itemName: null,
    details: {},
    ...overrides,
  };
  return openAdminTile('Audit log', {
    'GET /audit-entries': () => ({items: [entry], nextCursor: null}),
  });
}

test.each([
  [
    'an update lists its fields by their labels',
    {action: 'point.updated', details: {fields: ['name', 'lat']}},
    /North Gate · Name, Latitude/,
  ],
  [
    'a count of zero shows its item and quantity',
    {action: 'stock.count', itemName: 'Gloves', details: {size: 'M', qty: 0}},
    /North Gate · Gloves · Size M · Quantity 0/,
  ],
  [
    'an erased employee has no name',
    {action: 'employee.erased', subjectName: null},
    /Deleted employee/,
  ],
  [
    'an entry without an actor is the system’s',
    {action: 'employee.face_expired', actorName: null},
    /System · 06:42/,
  ],
  [
    'an action of a newer server is not shown as a code',
    {action: 'gadget.polished'},
    'Other change',
  ],
])('%s', async (_rule, entry, expectedText) => {
  await openEntry(entry);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
