import { useEffect, useState, type ReactElement } from 'react';

import { App } from '../../src/App';
import { createAppStore } from '../../src/store/appStore';
import { startPreview } from './startPreview';

export function PreviewApp(): ReactElement | null {
  const [app, setApp] = useState<ReactElement | null>(null);

  useEffect(() => {
    // Fast Refresh runs effects again, and the simulated phone must start only once.
    if (window.preview) return;
    void startPreview((platform) => {
      setApp(<App key={platform.createId()} store={createAppStore(platform)} />);
    }).then((controls) => {
      window.preview = controls;
    });
  }, []);

  return app;
}
