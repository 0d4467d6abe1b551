import type { ViewStyle } from 'react-native';

export const ROW_STYLE: ViewStyle | undefined = undefined;
