import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type Ink, type Tone } from '../../theme';
import { Icon, IconTile } from './Icon';
import type { IconName } from './icon-set';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

function Content({ title, subtitle, icon, tone }: RowContent): ReactElement {
  return (
    <>
      {icon && <IconTile name={icon} tone={tone} size={40} />}
      <Stack gap="none" grow>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
    </>
  );
}

interface ListRowProps extends RowContent {
  right?: ReactNode;
  onPress?: () => void;
  /** Makes the row one choice of several. */
  selected?: boolean;
}

export function ListRow({ right, onPress, selected, ...content }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <Content {...content} />
        {right}
      </View>
    );
  }
  const isChoice = selected !== undefined;
  const mark = selected ? 'radio-on' : 'circle';
  return (
    <Touchable
      label={[content.title, content.subtitle].filter(Boolean).join(', ')}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Content {...content} />
      {right ?? (
        <Icon
          name={isChoice ? mark : 'chevron-right'}
          size={24}
          color={selected ? 'accent' : 'secondary'}
        />
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContent, 'title'> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({
  label,
  value,
  onChange,
  disabled,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Content title={label} {...content} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon name="check" size={16} />}
        </View>
      </View>
    </Touchable>
  );
}

interface FactProps {
  icon: IconName;
  text: string;
  color?: Ink;
}

/** A small icon and a few words. Several go in a wrapping Row. */
export function Fact({ icon, text, color = 'secondary' }: FactProps): ReactElement {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}

interface DetailRowProps {
  label: string;
  value: string;
  color?: Ink;
  /** For a total. */
  strong?: boolean;
}

export function DetailRow({ label, value, color, strong }: DetailRowProps): ReactElement {
  return (
    <Row gap="md" justify="between" align="baseline">
      <Text grow variant={strong ? 'label' : 'body'} color={strong ? 'text' : 'secondary'}>
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'label'} color={color} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  shrink: { flexShrink: 1 },
  value: { maxWidth: '62%' },
  track: { width: 52, padding: space.xs, borderRadius: 16, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.secondary,
  },
  thumbOn: { backgroundColor: colors.onAccent },
});
