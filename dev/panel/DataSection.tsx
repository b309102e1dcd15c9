import { useTransition, type ReactElement } from 'react';

import type { SectionProps } from './sectionProps';

export function DataSection({ controls }: SectionProps): ReactElement {
  const [isBusy, startTransition] = useTransition();
  const commands = {
    'Load family': () => controls.loadSampleData('family'),
    'Load carer (22 items)': () => controls.loadSampleData('carer'),
    'Restart app': () => controls.restartApp(),
    Reinstall: () => controls.reinstallApp(),
    'Reset everything': () => controls.resetDevice(),
  };
  return (
    <section>
      <h2>Data</h2>
      <div className="buttons">
        {Object.entries(commands).map(([label, runCommand]) => (
          <button key={label} disabled={isBusy} onClick={() => startTransition(runCommand)}>
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
