import './src/lib/configure-zod';
import './global.css';

import { registerRootComponent } from 'expo';

import { App } from './src/App';

registerRootComponent(App);
