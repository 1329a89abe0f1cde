import {useWindowDimensions} from 'react-native';

const NARROW_WINDOW_WIDTH = 350;

/** True on a small phone or with large text, where three columns have little room. */
export function useIsNarrowWindow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
