import {screen} from '@testing-library/react-native';
import {
  buildHeldByMarta,
  confirmMovement,
  goToReview,
  helmet,
  openEquipment,
} from '../../support/handover';
import {pressButton, pressControl} from '../../support/interactions';
import {resizeWindow, TABLET} from '../../support/renderApp';

test('a return on a tablet takes its condition from the pane beside the list', async () => {
  const app = await openEquipment({assignments: [buildHeldByMarta(helmet)]});
  await pressButton('Return');
  resizeWindow(TABLET);
  await screen.findByText('To return · 1');

  await pressControl('radio', 'Lost');
  await goToReview();

  expect((await confirmMovement(app)).lines).toMatchObject([
    {condition: 'lost'},
  ]);
});
