import type { ReactElement } from 'react';

import { usePlatform } from '../hooks/useAppStore';
import { useFormatter } from '../hooks/useFormatter';
import type { DateTimePickerProps } from '../platform/platform';

/** The platform's picker in the user's format. It is open while it is mounted. */
export function DateTimePicker(props: Omit<DateTimePickerProps, 'format'>): ReactElement {
  const { DateTimePicker: PlatformPicker } = usePlatform();
  const { format } = useFormatter();
  return <PlatformPicker {...props} format={format} />;
}
