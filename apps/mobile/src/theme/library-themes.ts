import { DarkTheme, type Theme } from '@react-navigation/native';
// Paper's Babel plugin does not know this name, and would bundle the whole library for it.
import { MD3DarkTheme } from 'react-native-paper/lib/module/styles/themes/v3/DarkTheme';
import { colors } from './colors';

export const paperTheme: typeof MD3DarkTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.hairline,
    onSurfaceVariant: colors.secondary,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    error: colors.error,
    backdrop: colors.scrim,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.panel,
    text: colors.text,
    border: colors.hairline,
    notification: colors.accent,
  },
};
