import { StyleSheet } from 'react-native';

export const inertStyles = StyleSheet.create({ area: { flex: 1 }, inert: { pointerEvents: 'none' } });
