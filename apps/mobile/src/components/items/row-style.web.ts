import type { ViewStyle } from 'react-native';

/** Without this a browser paints all forty rows after each key, and not just those in view. */
export const ROW_STYLE = {
  contentVisibility: 'auto',
  containIntrinsicHeight: 'auto 300px',
} as ViewStyle;
