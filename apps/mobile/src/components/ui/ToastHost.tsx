import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, size, space, tint } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ToastDetails } from './toast';
import { Touchable } from './Touchable';

const ICONS = { success: 'success', info: 'bell', error: 'error' } as const;

/** Clears the header's buttons, which would be out of reach while a toast shows. */
const BESIDE_BUTTON = space.lg + size.touch + space.sm;

function message({
  text1 = '',
  props,
  isVisible,
  hide,
}: ToastConfigParams<ToastDetails>): ReactElement | null {
  if (!isVisible) return null;
  const press = (): void => {
    hide();
    props.onPress?.();
  };
  return (
    <View role="alert" testID="toast" style={styles.place}>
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

const CONFIG: ToastConfig = { message, success: () => null };

export function ToastHost(): ReactElement {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + space.md} />;
}

const styles = StyleSheet.create({
  place: {
    width: '100%',
    maxWidth: size.page,
    paddingLeft: BESIDE_BUTTON,
    paddingRight: space.lg,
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
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
});
