import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MIN_SWIPE_DISTANCE = 48;

interface HorizontalSwipeProps {
  /** `step` is 1 for a swipe to the next page and -1 for the previous one. */
  onSwipe(step: 1 | -1): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Reports sideways swipes, and leaves taps and vertical scrolling to other views. */
export function HorizontalSwipe({ onSwipe, style, children }: HorizontalSwipeProps): ReactElement {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        onSwipe(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
