import {useRef} from 'react';
import type {GestureResponderHandlers} from 'react-native';

const DRAG_THRESHOLD = 6;

/** A tap or a horizontal drag moves the cursor; a vertical drag is left to the scroll view. */
export function useCursorGesture(onMove: (locationX: number) => void): GestureResponderHandlers {
  const gestureRef = useRef({startX: 0, startY: 0, isDragging: false});
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({nativeEvent: {pageX, pageY}}) => {
      gestureRef.current = {startX: pageX, startY: pageY, isDragging: false};
    },
    onResponderMove: ({nativeEvent: {pageX, pageY, locationX}}) => {
      const gesture = gestureRef.current;
      const minDeltaX = Math.max(DRAG_THRESHOLD, Math.abs(pageY - gesture.startY));
      gesture.isDragging ||= Math.abs(pageX - gesture.startX) > minDeltaX;
      if (gesture.isDragging) {
        onMove(locationX);
      }
    },
    onResponderRelease: ({nativeEvent}) => onMove(nativeEvent.locationX),
    onResponderTerminationRequest: () => !gestureRef.current.isDragging,
  };
}
