import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { androidWidgetTask } from './src/boot/android-widget-task';
import { startPhone } from './src/boot/phone';

registerWidgetTaskHandler(androidWidgetTask);
startPhone();
