import { openEngine, wake } from './src/boot/engine';
import { startPhone } from './src/boot/phone';

startPhone();
// After a change of zone nothing else may ask. A failure is shown when the app is opened.
openEngine().then(wake, () => undefined);
