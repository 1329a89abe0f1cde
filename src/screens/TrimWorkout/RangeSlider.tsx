import {scaleLinear} from 'd3-scale';
import {useRef, useState} from 'react';
import {type GestureResponderEvent, View} from 'react-native';

import {FLOATING_SHADOW, SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';

const HANDLE_RADIUS = 15;

interface RangeSliderProps {
  start: number;
  end: number;
  max: number;
  onStartChange(value: number): void;
  onEndChange(value: number): void;
}

/** A touch moves the nearer handle. Screen readers use the buttons beside it instead. */
export function RangeSlider({start, end, max, onStartChange, onEndChange}: RangeSliderProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const isMovingStartRef = useRef(false);
  const xScale = scaleLinear([0, max], [HANDLE_RADIUS, width - HANDLE_RADIUS]);

  function moveHandle(event: GestureResponderEvent): void {
    const onChange = isMovingStartRef.current ? onStartChange : onEndChange;
    onChange(xScale.invert(event.nativeEvent.locationX));
  }

  /** Returning true keeps Android's scroll view from taking over the gesture. */
  function startGesture(event: GestureResponderEvent): boolean {
    isMovingStartRef.current = event.nativeEvent.locationX < xScale((start + end) / 2);
    moveHandle(event);
    return true;
  }

  return (
    <View
      aria-hidden
      testID="rangeSlider"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startGesture}
      onResponderMove={moveHandle}
      style={styles.slider}>
      <View style={styles.track} />
      <View style={[styles.selection, {left: xScale(start), right: width - xScale(end)}]} />
      <View style={[styles.handle, styles.startHandle, {left: xScale(start)}]} />
      <View style={[styles.handle, {left: xScale(end)}]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  slider: {height: SIZES.minTouchTarget, justifyContent: 'center', pointerEvents: 'box-only'},
  track: {height: 8, borderRadius: 4, backgroundColor: colors.border},
  selection: {position: 'absolute', height: 8, backgroundColor: colors.primary},
  handle: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    width: 2 * HANDLE_RADIUS,
    height: 2 * HANDLE_RADIUS,
    marginLeft: -HANDLE_RADIUS,
    borderWidth: 4,
    borderRadius: HANDLE_RADIUS,
    borderColor: colors.white,
    backgroundColor: colors.sky,
  },
  startHandle: {backgroundColor: colors.green},
}));
