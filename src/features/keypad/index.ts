export { KeypadScreen } from './screens/keypad.screen';
