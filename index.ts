import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { startCrashReports } from './services/crashReports';

startCrashReports();
registerRootComponent(App);
