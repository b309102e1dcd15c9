import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Workbench } from './panel/Workbench';
import { PreviewApp } from './preview/PreviewApp';

const MIN_WORKBENCH_WIDTH = 900;

// The workbench loads this page again in a phone-sized frame, where it shows the app alone.
registerRootComponent(window.innerWidth >= MIN_WORKBENCH_WIDTH ? Workbench : PreviewApp);
