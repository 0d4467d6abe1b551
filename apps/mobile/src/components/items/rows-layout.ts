import type { ViewStyle } from 'react-native';

export const ROWS_LAYOUT: ViewStyle = {};
