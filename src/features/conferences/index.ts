export { ConferenceEditScreen } from './screens/conference-edit.screen';
export { ConferenceScreen } from './screens/conference.screen';
export { ConferencesScreen } from './screens/conferences.screen';
