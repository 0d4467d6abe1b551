import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, tint } from '../../theme';
import { Glow } from './Glow';
import { IconTile } from './Icon';
import type { IconName } from './icon-set';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  title?: string;
  subtitle?: string;
  right?: ReactNode;
  figure?: string;
  figureLabel?: string;
  children?: ReactNode;
}

/** The one glowing card of a screen. */
export function Hero({
  icon,
  title,
  subtitle,
  right,
  figure,
  figureLabel,
  children,
}: Props): ReactElement {
  return (
    <LinearGradient
      colors={colors.heroGradient}
      start={{ x: 1, y: 0 }}
      end={{ x: 0, y: 1 }}
      style={styles.hero}
    >
      <Glow color={colors.accent} opacity={0.34} x={1} y={0} reach={0.9} />
      {title !== undefined && (
        <Row gap="md">
          {icon && <IconTile name={icon} />}
          <Stack gap="none" grow>
            <Text variant="subheading">{title}</Text>
            {subtitle ? (
              <Text variant="caption" color="neutral">
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          {right}
        </Row>
      )}
      {figure !== undefined && (
        <Row align="baseline" wrap>
          <Text variant="display">{figure}</Text>
          {figureLabel ? <Text color="neutral">{figureLabel}</Text> : null}
        </Row>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: tint('accent').borderColor,
    overflow: 'hidden',
  },
});
