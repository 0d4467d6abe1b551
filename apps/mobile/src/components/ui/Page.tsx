import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnScreen } from '../../hooks/useOnScreen';
import { colors, size, space } from '../../theme';
import { Glow } from './Glow';
import { useToastRoom } from './toast-room';

interface Props {
  children: ReactNode;
  footer?: ReactNode;
  backdrop?: ReactNode;
}

/** Gives up its foot to a toast, which therefore covers nothing. */
function Body({ children }: Pick<Props, 'children'>): ReactElement {
  const onScreen = useOnScreen();
  const [floor, setFloor] = useState(0);
  const paddingBottom = useToastRoom(({ height }) => (onScreen ? height : 0));
  useEffect(() => {
    if (onScreen && floor > 0) useToastRoom.setState({ floor });
  }, [onScreen, floor]);
  return (
    <View
      style={[styles.body, { paddingBottom }]}
      onLayout={({ nativeEvent: { layout } }) => setFloor(layout.y + layout.height)}
    >
      {children}
    </View>
  );
}

/** Keeps its content clear of the status bar, the home bar and the keyboard. */
export function Page({ children, footer, backdrop }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and no longer resizes the window, so both systems need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {backdrop ?? <Glow color={colors.accent} opacity={0.08} x={1} y={0} reach={0.7} />}
      <View style={[styles.column, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Body>{children}</Body>
        {footer ? (
          <View testID="page-footer" style={styles.footer}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.page, alignSelf: 'center' },
  body: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.panel,
  },
});
