export { CallBar } from './components/call-bar';
export { CallOverlay } from './components/call-overlay';
export { CallDetailScreen } from './screens/call-detail.screen';
export { CallsScreen } from './screens/calls.screen';
