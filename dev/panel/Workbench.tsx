import './workbench.css';

import { useEffect, useRef, useState, type ReactElement } from 'react';

import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';
import { DeviceSection } from './DeviceSection';
import { InboxSection } from './InboxSection';
import { NotificationSection } from './NotificationSection';
import type { SectionProps } from './sectionProps';

const POLL_INTERVAL_MS = 200;

/** The app in a phone-sized frame, beside the dev panel. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [preview, setPreview] = useState<SectionProps>();

  function refreshStatus(): void {
    const controls = frameRef.current?.contentWindow?.preview;
    setPreview(controls && { controls, status: controls.getStatus() });
  }

  useEffect(() => {
    const timer = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="workbench">
      <iframe ref={frameRef} className="phone" title="Dosekeep" src="/" />
      {preview && (
        <aside className="panel" aria-label="Dev panel" onChange={refreshStatus}>
          <div>
            <DataSection {...preview} />
            <ClockSection {...preview} />
            <DeviceSection {...preview} />
          </div>
          <div>
            <NotificationSection {...preview} />
            <InboxSection />
          </div>
        </aside>
      )}
    </div>
  );
}
