import {screen} from '@testing-library/react-native';
import {openIssue} from '../../support/handover';
import {resizeWindow, TABLET} from '../../support/renderApp';

describe('an item added to an issue on a tablet', () => {
  beforeEach(async () => {
    await openIssue();
    resizeWindow(TABLET);
  });

  test('has its card beside the catalog', () => {
    expect(screen.getByText('To issue · 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('One more: Cut gloves')).toBeOnTheScreen();
  });

  test('keeps its catalog row, which cannot add it again', () => {
    expect(screen.getByText('Added')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Added/})).not.toBeOnTheScreen();
  });
});
