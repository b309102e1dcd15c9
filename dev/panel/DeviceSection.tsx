import type { ReactElement } from 'react';

import { REGIONAL_FORMATS, type Region } from '../standIns/regionalFormats';
import { CheckboxField } from './CheckboxField';
import type { SectionProps } from './sectionProps';
import { SelectField } from './SelectField';

export function DeviceSection({ controls, status }: SectionProps): ReactElement {
  const { permissions } = status;
  return (
    <section>
      <h2>Phone</h2>
      <SelectField
        label="Region"
        value={status.region}
        options={Object.keys(REGIONAL_FORMATS) as Region[]}
        onChange={controls.setRegion}
      />
      <SelectField
        label="Notifications"
        value={permissions.notifications}
        options={['undetermined', 'granted', 'denied']}
        onChange={(notifications) => controls.setPermissions({ notifications })}
      />
      <SelectField
        label="Answer to the prompt"
        value={status.promptAnswer}
        options={['granted', 'denied']}
        onChange={controls.setPromptAnswer}
      />
      <CheckboxField
        label="Reminders channel on"
        isChecked={permissions.isChannelEnabled !== false}
        onChange={(isChannelEnabled) => controls.setPermissions({ isChannelEnabled })}
      />
      <CheckboxField
        label="Exact alarms allowed"
        isChecked={permissions.canScheduleExactAlarms !== false}
        onChange={(canScheduleExactAlarms) => controls.setPermissions({ canScheduleExactAlarms })}
      />
      <CheckboxField label="Online" isChecked={status.isOnline} onChange={controls.setOnline} />
      <CheckboxField
        label="Database fails to open on restart"
        isChecked={status.isDatabaseFailing}
        onChange={controls.setDatabaseFailure}
      />
    </section>
  );
}
