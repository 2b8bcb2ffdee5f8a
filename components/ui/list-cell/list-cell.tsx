/** A phone reads a list's rows in the order that it shows them. */
export { View as ListCell } from 'react-native';
