import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tint } from '../../theme';
import { Icon } from './Icon';
import { initialsOf } from './initials';
import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactElement {
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={[styles.avatar, tint('accent')]}>
      {initials ? (
        <Text variant="label" color="accent" maxFontSizeMultiplier={1.3}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    minWidth: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
