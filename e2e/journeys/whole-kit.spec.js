import {openBoundApp, pressButton} from '../support/app';
import {expect, test} from '../support/fixtures';
import {
  completeWizard,
  expectSyncState,
  identifyByFace,
  listAssignments,
} from '../support/handover';
import {createKitSite} from '../support/kitSite';

/** Counts what reaches the page, so that no helper can hide an interaction. */
function countInteractions(page) {
  return page.evaluateHandle(() => {
    const counts = {tapCount: 0, strokeCount: 0, keyCount: 0};
    const countPointer = ({target}) => {
      counts[
        target.dataset.testid === 'signature-pad' ? 'strokeCount' : 'tapCount'
      ]++;
    };
    window.addEventListener('pointerdown', countPointer, true);
    window.addEventListener('beforeinput', () => counts.keyCount++, true);
    return counts;
  });
}

test('five missing items take 8 taps from Home, one signature and no typing', async ({
  page,
  admin,
}) => {
  const {employee, kitLines} = await createKitSite(admin);
  await openBoundApp(page, admin);
  const interactions = await countInteractions(page);

  await identifyByFace(page);
  await pressButton(page, 'Issue these 5 items');
  await completeWizard(page);
  await expectSyncState(page, 'Sent');

  expect(await interactions.jsonValue()).toEqual({
    tapCount: 8,
    strokeCount: 1,
    keyCount: 0,
  });
  const assignments = await listAssignments(admin, employee);
  expect(assignments).toHaveLength(5);
  expect(assignments).toEqual(
    expect.arrayContaining(kitLines.map(line => expect.objectContaining(line))),
  );
});
