import {openBoundApp, openTab, pressButton} from '../support/app';
import {expect, logins, test} from '../support/fixtures';
import {identifyByBadge, issueItem} from '../support/handover';
import {answerRequests, failRequests} from '../support/requests';
import {captureScreen, captureState} from '../support/screenshots';

const VALIDATION_ERROR = {
  code: 'validation_failed',
  message: 'Test failure.',
  details: {},
};
// The third attempt comes 35 s after the first.
const STALL_TIMEOUT_MS = 60_000;

test.use({site: 'demo'});

test.beforeEach(async ({page, admin}) => {
  test.slow();
  await openBoundApp(page, admin, {email: logins.operator.email});
  const {items: employees} = await admin.get('/employees?active=true');
  await identifyByBadge(page, employees[0].badgeNo);
});

async function issueAndOpenHistory(page) {
  await issueItem(page, {name: 'Safety helmet', size: 'M'});
  await pressButton(page, 'Next');
  await openTab(page, 'History');
}

test('a movement that the server did not store', async ({page}) => {
  await answerRequests(page, '/movements', VALIDATION_ERROR, 422);
  await issueAndOpenHistory(page);

  await pressButton(page, /Failed$/);
  await expect(page.getByRole('img', {name: 'Signature'})).toBeVisible();
  await captureScreen(page, 'history/detail-unstored');
  await pressButton(page, 'Archive');
  await captureState(page, 'history/archive-sheet');
  await pressButton(page, 'Archive movement');
  await expect(page.getByText(/^Archived by/)).toBeVisible();
  await captureState(page, 'history/detail-archived');
  await pressButton(page, 'Back');
  await captureState(page, 'history/list-archived');
});

test('a movement that keeps getting a 500', async ({page}) => {
  await failRequests(page, '/movements');
  await issueAndOpenHistory(page);

  await pressButton(page, /Queued$/);
  await expect(page.getByText(/server keeps failing/)).toBeVisible({
    timeout: STALL_TIMEOUT_MS,
  });
  await captureState(page, 'history/detail-stalled');
});
