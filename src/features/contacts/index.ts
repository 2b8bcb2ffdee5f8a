export { ClientScreen } from './screens/client.screen';
export { ClientImportScreen } from './screens/client-import.screen';
export { ColleagueScreen } from './screens/colleague.screen';
export { ContactsScreen } from './screens/contacts.screen';
