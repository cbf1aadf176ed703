import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import type { ZoomChange } from '../../domain/photoZoom';

interface TouchSample {
  touchCount: number;
  centerX: number;
  centerY: number;
  distance: number;
}

function sampleTouches({ nativeEvent }: GestureResponderEvent): TouchSample {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    touchCount: nativeEvent.touches.length,
    centerX: (first.pageX + second.pageX) / 2,
    centerY: (first.pageY + second.pageY) / 2,
    distance: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Returns responder props that report each step of a drag or pinch as a zoom change. */
export function usePinchAndDrag(onChange: (change: ZoomChange) => void): GestureResponderHandlers {
  const previousSampleRef = useRef<TouchSample | null>(null);
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      previousSampleRef.current = sampleTouches(event);
    },
    onResponderMove: (event) => {
      const previous = previousSampleRef.current;
      const current = sampleTouches(event);
      previousSampleRef.current = current;
      // Adding or lifting a finger moves the centre without any drag.
      if (previous?.touchCount !== current.touchCount) return;
      onChange({
        scaleFactor: previous.distance > 0 ? current.distance / previous.distance : 1,
        deltaX: current.centerX - previous.centerX,
        deltaY: current.centerY - previous.centerY,
      });
    },
  };
}
