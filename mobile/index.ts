import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { defineBackgroundCheck } from './services/session/backgroundCheck';

defineBackgroundCheck();
registerRootComponent(App);
