import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildAssignment,
  buildEmployee,
  buildItem,
  buildRequirement,
  buildStock,
} from './builders';
import {DAY_MS} from './clock';
import {pressButton} from './interactions';
import {renderApp} from './renderApp';

export const marta = buildEmployee();
export const helmet = buildItem();
export const gloves = buildItem({
  sku: 'GLV-C5',
  name: 'Cut gloves',
  category: 'hands',
  sizes: ['One size'],
  requiresReturn: false,
});

export function buildHeldByMarta(item, overrides) {
  return buildAssignment(marta, item, overrides);
}

export function buildOverdueDates() {
  return {
    issuedAt: new Date(Date.now() - 37 * DAY_MS).toISOString(),
    dueAt: new Date(Date.now() - 7 * DAY_MS).toISOString(),
  };
}

export function buildRequirements(...items) {
  return items.map(item => buildRequirement(marta, item));
}

/** Renders Home at a point that has 6 gloves and 6 helmets in each size. */
export function renderHome(data, options) {
  return renderApp({
    ...options,
    data: {
      employees: [marta],
      items: [gloves, helmet],
      stock: [
        buildStock(gloves, {qty: 6}),
        ...helmet.sizes.map(size => buildStock(helmet, {size, qty: 6})),
      ],
      ...data,
    },
  });
}

export function getButton(name) {
  return screen.getByRole('button', {name});
}

/** Renders Home and opens Marta's Employee PPE by manual search. */
export async function openEquipment(data) {
  const app = await renderHome(data);
  await pressButton('Identify employee');
  await pressButton('No face on file?');
  await pressButton(/Marta Silva/);
  await screen.findByText('Found by search');
  return app;
}

/** Opens an issue with one line of gloves, on the Items step. */
export async function openIssue(data) {
  const app = await openEquipment(data);
  await pressButton('Issue');
  await pressButton(/Cut gloves/);
  return app;
}

/** Goes from a filled Items step to the Signature step, with no photo. */
export async function goToSignature() {
  await pressButton('Next');
  await pressButton('Next');
}

export function drawStroke(pointCount = 20) {
  fireEvent(screen.getByTestId('signature-pad'), 'draw', pointCount);
}

export async function goToReview() {
  await goToSignature();
  drawStroke();
  await pressButton('Accept');
}

export function expectStep(name) {
  expect(screen.getByRole('tab', {name})).toBeSelected();
}

/** Confirms on the Review step and returns the body that the server received. */
export async function confirmMovement({services, server}) {
  await pressButton('Confirm');
  await screen.findByText(/^Equipment (issued|returned|exchanged)$/);
  await act(() => services.sync.waitUntilIdle());
  return server.data.movements.at(-1);
}

/** Serves `changes` from the fake server and syncs them to the device. */
export async function syncServerData({services, server}, changes) {
  Object.assign(server.data, changes);
  await act(() => services.sync.syncNow());
}

export async function setOnline({platform}, isOnline) {
  await act(async () => platform.network.setOnline(isOnline));
}
