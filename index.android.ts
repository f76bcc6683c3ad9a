import { AppRegistry, AppState } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { androidWidgetTask } from './src/boot/android-widget-task';
import { closeForRestart } from './src/boot/engine';
import { startPhone } from './src/boot/phone';
import { redrawAll } from './src/platform/widget.android';

registerWidgetTaskHandler(androidWidgetTask);
// Restart.java runs this before it replaces the runtime.
AppRegistry.registerHeadlessTask('CloseForRestart', () => closeForRestart);
// A task that fell due while the app was open is red on the widget too.
AppState.addEventListener('change', (state) => state === 'background' && void redrawAll());
startPhone();
