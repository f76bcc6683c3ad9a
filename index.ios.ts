import { openEarly } from './src/boot/engine';
import { startPhone } from './src/boot/phone';

startPhone();
// After a change of zone nothing else may ask.
openEarly();
