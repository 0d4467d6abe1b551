import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, tint } from '../../theme';
import type { Option } from './Chip';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Pick<Option<Value>, 'value' | 'label'>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Row gap="xs" align="stretch" role="tablist" aria-label={label} style={styles.tabs}>
      {options.map((option) => {
        const active = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="tab"
            aria-selected={active}
            onPress={() => onChange(option.value)}
            style={[styles.tab, active && tint('accent')]}
          >
            <Text variant="label" color={active ? 'accent' : 'secondary'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { padding: space.xs, borderRadius: radius.tile, backgroundColor: colors.input },
  tab: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
