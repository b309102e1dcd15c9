import { useEffect, useRef, type ReactElement } from 'react';
import type { Text as NativeText } from 'react-native';

import { usePlatform } from '../hooks/useAppStore';
import { Text } from './Text';

/** Lets the overlay enter the window first: a screen reader skips a view that is off screen. */
const FOCUS_DELAY_MS = 400;

/** The heading of a sheet or dialog. It takes the screen reader's focus when it appears. */
export function OverlayTitle({ title }: { title: string }): ReactElement {
  const platform = usePlatform();
  const heading = useRef<NativeText>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (heading.current) platform.moveScreenReaderFocus(heading.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [platform, title]);

  return (
    <Text ref={heading} accessible role="heading" variant="sheetTitle">
      {title}
    </Text>
  );
}
