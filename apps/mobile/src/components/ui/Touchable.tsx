import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion, size } from '../../theme';
import { useReducedMotion } from '../../theme/reduced-motion';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  /** For rich content: a browser then reads all its words. Phones still read the label. */
  namedByContent?: boolean;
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
  namedByContent,
  style,
  pressedStyle = DIMMED,
  ...rest
}: TouchableProps): ReactElement {
  const still = useReducedMotion();
  return (
    <Pressable
      role="button"
      aria-label={namedByContent && Platform.OS === 'web' ? undefined : label}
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
