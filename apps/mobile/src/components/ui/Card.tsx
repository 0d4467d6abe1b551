import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, tint, type Space, type Tone } from '../../theme';
import { Touchable } from './Touchable';

type Press = { onPress: () => void; label: string } | { onPress?: undefined; label?: string };

type Props = Press & {
  children: ReactNode;
  gap?: Space;
  /** A darker box inside another card. */
  inset?: boolean;
  /** Colours the border. */
  tone?: Tone;
  /** Dashed: not yet sent to the server. */
  pending?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** A card that can be pressed must hold no other control. */
export function Card({
  children,
  gap = 'md',
  inset,
  tone,
  pending,
  testID,
  ...props
}: Props): ReactElement {
  const style = [
    styles.card,
    { gap: space[gap] },
    inset && styles.inset,
    tone && { borderColor: tint(tone).borderColor },
    pending && styles.pending,
    props.style,
  ];
  if (!props.onPress)
    return (
      <View style={style} testID={testID}>
        {children}
      </View>
    );
  return (
    <Touchable
      namedByContent
      label={props.label}
      onPress={() => props.onPress()}
      style={style}
      testID={testID}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  inset: { padding: space.md, borderRadius: radius.tile, backgroundColor: colors.input },
  pending: { borderStyle: 'dashed', borderColor: colors.secondary },
});
