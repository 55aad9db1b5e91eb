import {useWindowDimensions} from 'react-native';

const MIN_STACKED_HEIGHT = 640;

/** Whether the window is too short to stack a large area and its controls: a phone on its side. */
export function useIsShortLandscape() {
  const {width, height} = useWindowDimensions();
  return width > height && height < MIN_STACKED_HEIGHT;
}
