import {fireEvent, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {Path} from 'react-native-svg';
import {ViewfinderGuide} from '../../src/components/camera/ViewfinderGuide';
import {renderScreen} from '../support/renderApp';

/** Lays the guide out at `height`, and returns the path of its opening. */
function layOutGuide(height) {
  const area = screen.UNSAFE_getByType(ViewfinderGuide).findByType(View);
  fireEvent(area, 'layout', {nativeEvent: {layout: {width: 390, height}}});
  return screen.UNSAFE_getAllByType(Path).at(-1).props.d;
}

beforeEach(() => renderScreen(<ViewfinderGuide shape="oval" />));

test('the oval stays in place when the controls get shorter', () => {
  const initialPath = layOutGuide(540);

  expect(layOutGuide(640)).toBe(initialPath);
});

test('the oval moves when the controls would overlap it', () => {
  const initialPath = layOutGuide(540);

  expect(layOutGuide(400)).not.toBe(initialPath);
});
