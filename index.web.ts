import './src/boot/early-start';
import 'expo-router/entry';
import { install } from './src/boot/install';

addEventListener('load', install);
