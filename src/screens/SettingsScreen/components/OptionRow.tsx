import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { OptionSheet, type Option } from '../../../components/OptionSheet';
import type { Tone } from '../../../theme';

interface OptionRowProps<Value> {
  title: string;
  /** Shown in the sheet, under the title. */
  subtitle?: string;
  icon: LucideIcon;
  tone: Tone;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Shows the chosen option and opens a sheet with all of them. */
export function OptionRow<Value>({ icon, tone, ...sheet }: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={sheet.title}
        icon={icon}
        tone={tone}
        value={sheet.options.find(({ value }) => value === sheet.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheet} onClose={() => setIsOpen(false)} />}
    </>
  );
}
