import { useEffect, useState, type ReactElement } from 'react';

import { App } from '../../src/App';
import { createAppStore, type AppStore } from '../../src/store/appStore';
import { startPreview } from './startPreview';

/** The stand-ins answer without I/O, so start-up is over one timer after the state has loaded. */
function waitUntilStarted({ state }: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = state.subscribe(({ status }) => {
      if (status === 'loading') return;
      unsubscribe();
      setTimeout(resolve);
    });
  });
}

export function PreviewApp(): ReactElement | null {
  const [app, setApp] = useState<ReactElement | null>(null);

  useEffect(() => {
    // Fast Refresh runs effects again, and the simulated phone must start only once.
    if (window.preview) return;
    void startPreview(async (platform) => {
      const store = createAppStore(platform);
      setApp(<App key={platform.createId()} store={store} />);
      await waitUntilStarted(store);
      return store;
    }).then((controls) => {
      window.preview = controls;
    });
  }, []);

  return app;
}
