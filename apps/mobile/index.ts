import './src/lib/configure-zod';
import './src/lib/announce';
import './global.css';

import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { startApp } from './src/stores/session-lifecycle';

// Not in an effect: Android mounts the app again whenever it rebuilds its window, and starting
// again would stop the audio.
void startApp();
registerRootComponent(App);
