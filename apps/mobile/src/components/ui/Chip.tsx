import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, tint } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that only acts. */
  selected?: boolean;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
  disabled?: boolean;
  grow?: boolean;
  /** One of four to a line. */
  quarter?: boolean;
}

export function Chip({ label, selected, icon, role = 'radio', ...props }: ChipProps): ReactElement {
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      onPress={() => props.onPress()}
      disabled={props.disabled}
      style={[
        styles.chip,
        selected && styles.selected,
        props.grow && styles.grow,
        props.quarter && styles.quarter,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={selected === false ? 'secondary' : 'accent'} />}
      <Text variant="label" color={selected ? 'accent' : 'text'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

interface GroupProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  /** An array makes it a choice of several. */
  value: Value | readonly Value[] | null | undefined;
  /** Gets the chip that was pressed. */
  onChange: (value: Value) => void;
  /** Stretches the chips to fill each line. */
  fill?: boolean;
  /** Four equal chips to a line, for short labels. */
  quarters?: boolean;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  fill,
  quarters,
}: GroupProps<Value>): ReactElement {
  const several = Array.isArray(value);
  return (
    <Row wrap align="stretch" role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={own}
          {...option}
          role={several ? 'checkbox' : 'radio'}
          selected={several ? value.includes(own) : value === own}
          onPress={() => onChange(own)}
          grow={fill}
          quarter={quarters}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  selected: { ...tint('accent'), borderColor: colors.accent },
  grow: { flexGrow: 1 },
  quarter: { flexGrow: 1, minWidth: '22%', paddingHorizontal: 0 },
});
