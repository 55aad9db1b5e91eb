import {
  openApp,
  openBoundApp,
  openTab,
  pressButton,
  setControls,
  signIn,
} from '../support/app';
import {expect, logins, test} from '../support/fixtures';
import {issueOffline} from '../support/handover';
import {answerRequests, failRequests} from '../support/requests';
import {captureScreen, captureState} from '../support/screenshots';

const LONG_NAME =
  'Almoxarifado Central de Equipamentos da Portaria Norte Nova 2';

test.use({site: 'demo'});

test('Home', async ({page, admin}) => {
  const device = await openBoundApp(page, admin, {
    email: logins.operator.email,
  });
  await captureState(page, 'home/empty');

  await setControls(page, {isOnline: false});
  const {items: employees} = await admin.get('/employees?active=true&limit=3');
  const lines = [
    {name: 'Cut gloves', size: 'L', qty: 2},
    {name: 'Ear defenders'},
    {name: 'Safety helmet'},
  ];
  for (const [index, line] of lines.entries()) {
    await issueOffline(page, employees[index].badgeNo, line);
  }
  await captureState(page, 'home/offline');

  await setControls(page, {isOnline: true});
  await expect(page.getByText('All synced')).toBeVisible();
  await captureScreen(page, 'home/home');

  await admin.patch(`/points/${device.pointId}`, {name: LONG_NAME});
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await failRequests(page, '/snapshot');
  await page.reload();
  await expect(page.getByText('Not synced')).toBeVisible();
  await captureState(page, 'home/server-error-long-name');
});

test('Home in Brazilian Portuguese', async ({page, admin}) => {
  await openBoundApp(page, admin);
  await setControls(page, {isOnline: false});
  await issueOffline(page, '00417', {name: 'Ear defenders'});
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'languages', {value: ['pt-BR']}),
  );
  await page.reload();
  await expect(page.getByText('1 pendente')).toBeVisible();
  await captureScreen(page, 'home/portuguese');

  await openTab(page, 'Histórico');
  await pressButton(page, /^Período/);
  await expect(page.getByText('sáb', {exact: true})).toBeVisible();
  await captureState(page, 'home/portuguese-calendar');
});

test('start-up', async ({page}) => {
  await page.addInitScript(() => {
    indexedDB.open = () => ({});
  });
  await openApp(page);
  await captureState(page, 'startup/loading');
});

test('start-up failure', async ({page}) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await openApp(page);
  await expect(page.getByText('Kitpoint can’t open its storage')).toBeVisible();
  await captureState(page, 'startup/failed');
});

test('recovery from a render error', async ({page}) => {
  // React cannot render an object as text.
  await answerRequests(page, '/points', {
    items: [{id: '1', name: {}}],
    nextCursor: null,
  });
  await openApp(page);
  await signIn(page, logins.operator.email);
  await expect(page.getByRole('button', {name: 'Start again'})).toBeVisible();
  await captureState(page, 'startup/recovery');
});
