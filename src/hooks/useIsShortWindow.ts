import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True on a small phone or with large text, where a map leaves little room for controls. */
export function useIsShortWindow(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}
