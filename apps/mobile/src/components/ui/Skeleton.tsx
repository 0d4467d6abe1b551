import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, motion, radius, space } from '../../theme';
import { useReducedMotion } from '../../theme/reduced-motion';
import { Card } from './Card';
import { NATIVE_DRIVER } from './FadeIn';

const BAR_WIDTHS = ['62%', '90%', '40%'] as const;

export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (still) return;
    const steps = [0.45, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: motion.pulseMs, ...NATIVE_DRIVER }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      testID="skeleton"
      style={{ opacity, gap: space.md }}
    >
      {Array.from({ length: cards }, (_, card) => (
        <Card key={card}>
          {BAR_WIDTHS.map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 14, borderRadius: radius.pill, backgroundColor: colors.hairline },
});
