import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '../../theme';
import { Glow } from './Glow';

interface Props {
  children: ReactNode;
  footer?: ReactNode;
  backdrop?: ReactNode;
}

/** Keeps its content clear of the status bar, the home bar and the keyboard. */
export function Page({ children, footer, backdrop }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and no longer resizes the window, so both systems need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {backdrop ?? <Glow color={colors.accent} opacity={0.08} x={1} y={0} reach={0.7} />}
      <View style={[styles.column, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.page, alignSelf: 'center' },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.panel,
  },
});
