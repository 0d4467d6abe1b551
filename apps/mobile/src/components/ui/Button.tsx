import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, inkColor, radius, size, space, tint, type Ink } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ink: 'onAccent', box: { backgroundColor: colors.accent, borderColor: colors.accent } },
  secondary: { ink: 'text', box: { backgroundColor: colors.input, borderColor: colors.outline } },
  tinted: { ink: 'accent', box: tint('accent') },
  ghost: { ink: 'accent', box: { borderColor: 'transparent' } },
  danger: { ink: 'error', box: tint('error') },
} as const satisfies Record<string, { ink: Ink; box: object }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** For a label that is unclear away from its card, such as one Accept among five. */
  accessibilityLabel?: string;
  loading?: boolean;
  disabled?: boolean;
  /** Shares a Row equally with its neighbours. */
  grow?: boolean;
  /** 48 high, with less padding. */
  compact?: boolean;
  testID?: string;
}

/** Unlike Paper's button, its label wraps: Marathi at a large size often needs two lines. */
export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', icon, loading } = props;
  const { ink, box } = LOOKS[variant];
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      onPress={() => props.onPress()}
      disabled={props.disabled || loading}
      aria-busy={loading}
      testID={props.testID}
      style={[styles.button, box, props.compact && styles.compact, props.grow && styles.grow]}
      pressedStyle={variant === 'primary' ? styles.pressed : undefined}
    >
      {loading && <ActivityIndicator aria-hidden size={18} color={inkColor(ink)} />}
      {icon && !loading && <Icon name={icon} color={ink} />}
      <Text variant="label" color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: Ink;
  /** With no box round it. */
  plain?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  color = 'text',
  plain,
  onPress,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...rest} onPress={() => onPress()} style={[styles.square, !plain && styles.boxed]}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md, paddingVertical: space.xs },
  grow: { flex: 1, alignSelf: 'stretch', paddingHorizontal: space.sm },
  pressed: { backgroundColor: colors.accentPressed, borderColor: colors.accentPressed },
  square: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  boxed: {
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
