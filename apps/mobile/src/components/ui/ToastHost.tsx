import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, size, space, tint } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ToastDetails } from './toast';
import { useToastRoom } from './toast-room';
import { Touchable } from './Touchable';

const ICONS = { success: 'success', info: 'bell', error: 'error' } as const;

type OnHeight = (height: number) => void;

function Message(toast: ToastConfigParams<ToastDetails> & { onHeight: OnHeight }): ReactElement {
  const { text1 = '', props, hide, onHeight } = toast;
  useEffect(() => () => onHeight(0), [onHeight]);
  const press = (): void => {
    hide();
    props.onPress?.();
  };
  return (
    <View
      role="alert"
      testID="toast"
      style={styles.place}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <Touchable
        label={text1}
        onPress={press}
        style={[styles.toast, { borderColor: tint(props.tone).borderColor }]}
      >
        <Icon name={ICONS[props.tone]} color={props.tone} size={22} />
        <Text grow>{text1}</Text>
      </Touchable>
    </View>
  );
}

/** Draws toasts at the foot of its parent, which keeps that much room free for them. */
function Toasts({ onHeight }: { onHeight: OnHeight }): ReactElement {
  const config = useMemo(
    (): ToastConfig => ({
      message: (toast) => toast.isVisible && <Message {...toast} onHeight={onHeight} />,
      success: () => null,
    }),
    [onHeight],
  );
  return <Toast config={config} position="bottom" bottomOffset={0} avoidKeyboard={false} />;
}

const askPageForRoom: OnHeight = (height) => useToastRoom.setState({ height });

/** It lies outside the pages, so that a toast outlasts the screen that raised it. */
export function ToastHost(): ReactElement {
  const floor = useToastRoom((room) => room.floor);
  return (
    <View style={[styles.room, styles.overPage, { height: floor }]}>
      <Toasts onHeight={askPageForRoom} />
    </View>
  );
}

export function SheetToastHost(): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <View style={[styles.room, { height }]}>
      <Toasts onHeight={setHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A toast slides in from below, and must not pass over the footer.
  room: { overflow: 'hidden', pointerEvents: 'box-none' },
  overPage: { position: 'absolute', top: 0, left: 0, right: 0 },
  place: {
    width: '100%',
    maxWidth: size.page,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: size.control + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
});
