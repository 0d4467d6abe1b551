import type { ViewProps, ViewStyle } from 'react-native';

// A phone needs neither; see the web sibling.
export const ROWS_LAYOUT: ViewStyle = {};
export const ROW_FRAME: Pick<ViewProps, 'role' | 'style'> = {};
