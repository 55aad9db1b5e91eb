import {act, configure, fireEvent, screen} from '@testing-library/react-native';
import {
  buildAssignment,
  buildEmployee,
  buildItem,
  buildRequirement,
  buildStock,
} from './builders';
import {renderApp} from './renderApp';

// Each screen waits for SQLite, which can exceed the default timeout on a busy host.
configure({asyncUtilTimeout: 10_000});

const DAY_MS = 24 * 60 * 60 * 1000;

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
export function renderCounter(data, options) {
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

export async function press(name, role = 'button') {
  const element = await screen.findByRole(role, {name, disabled: false});
  // Like a real press, it does not wait for an async handler to finish.
  await act(async () => {
    fireEvent.press(element);
  });
}

export function getButton(name) {
  return screen.getByRole('button', {name});
}

/** Renders the counter and opens Marta's Employee PPE by manual search. */
export async function openEquipment(data) {
  const app = await renderCounter(data);
  await press('Identify employee');
  await press('No face on file?');
  await press(/Marta Silva/);
  await screen.findByText('Found by search');
  return app;
}

/** Opens an issue with one line of gloves, on the Items step. */
export async function openIssue(data) {
  const app = await openEquipment(data);
  await press('Issue');
  await press(/Cut gloves/);
  return app;
}

/** Goes from a filled Items step to the Signature step, with no photo. */
export async function goToSignature() {
  await press('Next');
  await press('Next');
}

export function drawStroke(pointCount = 20) {
  fireEvent(screen.getByTestId('signature-pad'), 'draw', pointCount);
}

export async function goToReview() {
  await goToSignature();
  drawStroke();
  await press('Accept');
}

export function expectStep(name) {
  expect(screen.getByRole('tab', {name})).toBeSelected();
}

/** Confirms on the Review step and returns the body that the server received. */
export async function confirmMovement({services, server}) {
  await press('Confirm');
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
