import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, tint, type Tone } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Outlined, colourless and with a clock, so that it cannot be taken for a confirmed state. */
  pending?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, pending }: Props): ReactElement {
  const ink = pending ? 'text' : tone;
  const shownIcon = pending ? 'clock' : icon;
  return (
    <Row gap="xs" style={[styles.pill, pending ? styles.pending : tint(tone)]}>
      {shownIcon && <Icon name={shownIcon} size={14} color={ink} />}
      <Text variant="caption" weight="semibold" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  pending: { borderStyle: 'dashed', borderColor: colors.secondary },
});
