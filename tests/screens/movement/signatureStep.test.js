import {fireEvent, screen} from '@testing-library/react-native';
import {
  confirmMovement,
  drawStroke,
  expectStep,
  goToReview,
  goToSignature,
  openIssue,
} from '../../support/handover';
import {pressButton, pressControl} from '../../support/interactions';

async function openSignature() {
  const app = await openIssue();
  await goToSignature();
  return app;
}

async function expectSignatureRejected(expectedText) {
  await pressButton('Accept');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expectStep('Signature');
}

test('the step shows the lines and the declaration', async () => {
  await openSignature();

  expect(screen.getByText(/Cut gloves/)).toBeOnTheScreen();
  expect(screen.getByText('I received this equipment.')).toBeOnTheScreen();
});

test('the movement stores the declaration that was signed', async () => {
  const app = await openIssue();

  await goToReview();

  expect((await confirmMovement(app)).declaration).toBe(
    'I received this equipment.',
  );
});

test('an empty pad is rejected', async () => {
  await openSignature();

  await expectSignatureRejected('A signature is required');
});

test('a signature of 19 points is rejected', async () => {
  await openSignature();

  drawStroke(19);

  await expectSignatureRejected('That is too short. Sign in full.');
});

test('a cleared pad is rejected', async () => {
  await openSignature();

  drawStroke();
  await pressButton('Clear');

  await expectSignatureRejected('A signature is required');
});

test('a pad that a rotation has cleared is rejected', async () => {
  await openSignature();

  drawStroke();
  fireEvent(screen.getByTestId('signature-pad'), 'resize');

  await expectSignatureRejected('A signature is required');
});

test('no ancestor of the pad scrolls', async () => {
  await openSignature();

  const ancestorTypes = [];
  for (
    let node = screen.getByTestId('signature-pad');
    node;
    node = node.parent
  ) {
    ancestorTypes.push(node.type);
  }

  expect(ancestorTypes).not.toContain('RCTScrollView');
});

test('an accepted signature survives going back without an edit', async () => {
  await openIssue();
  await goToReview();

  await pressControl('tab', 'Items');
  await goToSignature();
  await pressButton('Accept');

  expectStep('Review');
});

test('editing the lines asks for a new signature', async () => {
  await openIssue();
  await goToReview();

  await pressControl('tab', 'Items');
  await pressButton('One more: Cut gloves');
  await goToSignature();

  await expectSignatureRejected('A signature is required');
});
