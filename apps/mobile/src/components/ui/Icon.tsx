import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkColor, radius, tint, type Ink, type Tone } from '../../theme';
import Glyph, { type IconName } from './icon-set';

interface IconProps {
  name: IconName;
  size?: number;
  color?: Ink;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color = 'accent' }: IconProps): ReactElement {
  return (
    <View aria-hidden style={[styles.centre, { width: size, height: size }]}>
      <Glyph name={name} size={size} color={inkColor(color)} style={{ lineHeight: size }} />
    </View>
  );
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'accent', size = 44 }: IconTileProps): ReactElement {
  return (
    <View style={[styles.centre, styles.tile, tint(tone), { width: size, height: size }]}>
      <Icon name={name} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  tile: { borderRadius: radius.tile, borderWidth: 1 },
});
