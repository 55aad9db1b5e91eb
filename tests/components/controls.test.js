import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Animated} from 'react-native';
import {
  Button,
  ConfirmSheet,
  DateRangeFilter,
  QuantityStepper,
  SuccessMotion,
} from '../../src/components';
import {pressButton, pressControl} from '../support/interactions';
import {renderScreen} from '../support/renderApp';

afterEach(() => jest.clearAllMocks());

test('a disabled button says why', async () => {
  await renderScreen(
    <Button label="Next" disabledReason="Only 1 in stock" onPress={() => {}} />,
  );

  expect(screen.getByRole('button', {name: 'Next'})).toBeDisabled();
  expect(screen.getByText('Only 1 in stock')).toBeVisible();
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderScreen(<Button label="Save" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(onPress).not.toHaveBeenCalled();
});

test('a stepper stops at its maximum', async () => {
  await renderScreen(
    <QuantityStepper label="Gloves" value={10} max={10} onChange={() => {}} />,
  );

  expect(screen.getByRole('button', {name: 'One more: Gloves'})).toBeDisabled();
});

describe('ConfirmSheet', () => {
  async function confirmWith(onConfirm) {
    const onClose = jest.fn();
    await renderScreen(
      <ConfirmSheet
        visible
        title="Revoke it?"
        confirmLabel="Revoke"
        onConfirm={onConfirm}
        onClose={onClose}
      />,
    );
    await pressButton('Revoke');
    return onClose;
  }

  test('closes when the action succeeds', async () => {
    expect(await confirmWith(async () => {})).toHaveBeenCalled();
  });

  test('stays open and shows the error when the action fails', async () => {
    const onClose = await confirmWith(() => Promise.reject({code: 'timeout'}));

    expect(screen.getByText(/took too long/)).toBeVisible();
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('DateRangeFilter', () => {
  async function openFilter() {
    const onChange = jest.fn();
    await renderScreen(
      <DateRangeFilter
        value={{from: '2020-03-01', to: '2020-03-02'}}
        onChange={onChange}
      />,
    );
    await pressButton('Period: 1 Mar – 2 Mar');
    return onChange;
  }

  test('applies a preset with one press', async () => {
    const onChange = await openFilter();

    await pressControl('radio', 'All time');

    expect(onChange).toHaveBeenCalledWith({from: null, to: null});
  });

  test('orders two days that are pressed in reverse', async () => {
    const onChange = await openFilter();

    await pressButton('20 Mar 2020');
    await pressButton('10 Mar 2020');
    await pressButton('Apply');

    expect(onChange).toHaveBeenCalledWith({
      from: '2020-03-10',
      to: '2020-03-20',
    });
  });
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with reduced motion %s, success motion starts %i animations',
  async (isReduced, expectedCount) => {
    jest
      .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
      .mockResolvedValueOnce(isReduced);
    const spring = jest
      .spyOn(Animated, 'spring')
      .mockReturnValue({start: jest.fn(), stop: jest.fn()});

    await renderScreen(<SuccessMotion />);

    expect(spring).toHaveBeenCalledTimes(expectedCount);
  },
);
