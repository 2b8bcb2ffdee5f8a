import { StyleSheet } from 'react-native';

export const keyboardSpaceStyles = StyleSheet.create({ space: { flex: 1 } });
