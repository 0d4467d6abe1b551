import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '../components/ui';
import { colors, radius, space, tint } from '../theme';

interface Props {
  icon: IconName;
  label: string;
  active?: boolean;
  onPress: () => void;
}

export function DrawerRow({ icon, label, active, onPress }: Props): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={[styles.row, active && styles.active]}>
      {active && <View style={styles.bar} />}
      <Icon name={icon} size={22} color={active ? 'accent' : 'secondary'} />
      <Text grow weight={active ? 'semibold' : 'regular'} color={active ? 'accent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  active: { backgroundColor: tint('accent').backgroundColor },
  bar: {
    position: 'absolute',
    left: 0,
    top: space.md,
    bottom: space.md,
    width: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
