import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, type ViewProps } from 'react-native';
import { motion } from '../../theme';
import { useReducedMotion } from '../../theme/reduced-motion';

export const NATIVE_DRIVER = { useNativeDriver: Platform.OS !== 'web' };

export function FadeIn({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => {
    if (still) return;
    const fade = Animated.timing(opacity, {
      toValue: 1,
      duration: motion.fadeMs,
      ...NATIVE_DRIVER,
    });
    fade.start();
    return () => fade.stop();
  }, [opacity, still]);
  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}
