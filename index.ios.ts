import { startPhone } from './src/boot/phone';

startPhone();
