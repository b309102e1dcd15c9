import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { defineResponseTask, defineSyncTask } from './src/platform/expo/backgroundTasks';
import { createExpoPlatform } from './src/platform/expo/createExpoPlatform';
import { createAppStore } from './src/store/appStore';

// A background launch evaluates this module and mounts no component, so the store and the tasks
// must exist at module scope.
const platform = createExpoPlatform();
const store = createAppStore(platform);

defineResponseTask(platform.scheduler);
defineSyncTask(() => store.actions.syncInBackground());

function Root(): ReactElement {
  return createElement(App, { store });
}

registerRootComponent(Root);
