import type { ReactElement } from 'react';

import type { SectionProps } from './sectionProps';
import { SelectField } from './SelectField';

const MINUTES_BY_LABEL = { '+15 min': 15, '+1 hour': 60, '+1 day': 1440, '+1 week': 10_080 };
const TIME_ZONES = Intl.supportedValuesOf('timeZone');

export function ClockSection({ controls, status }: SectionProps): ReactElement {
  return (
    <section>
      <h2>Clock</h2>
      <label>
        Local time
        <input
          type="datetime-local"
          max="9999-12-31T23:59"
          value={status.localTime}
          onChange={({ target }) => target.value && controls.setLocalTime(target.value)}
        />
      </label>
      <SelectField
        label="Time zone"
        value={status.timeZone}
        options={[...new Set([...TIME_ZONES, status.timeZone])]}
        onChange={controls.setTimeZone}
      />
      <div className="buttons">
        {Object.entries(MINUTES_BY_LABEL).map(([label, minuteCount]) => (
          <button key={label} onClick={() => controls.advanceMinutes(minuteCount)}>
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
