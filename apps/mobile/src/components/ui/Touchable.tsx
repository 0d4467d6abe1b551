import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { motion, size } from '../../theme';
import { useReducedMotion } from '../../theme/reduced-motion';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

const BASE = { minHeight: size.touch, minWidth: size.touch };
const SHRUNK = { transform: [{ scale: motion.pressScale }] };
const DIMMED = { opacity: 0.8 };
const DISABLED = { opacity: 0.45 };

export function Touchable({
  label,
  style,
  pressedStyle = DIMMED,
  ...rest
}: TouchableProps): ReactElement {
  const still = useReducedMotion();
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      style={({ pressed }) => [
        BASE,
        style,
        pressed && [pressedStyle, !still && SHRUNK],
        rest.disabled && DISABLED,
      ]}
    />
  );
}
