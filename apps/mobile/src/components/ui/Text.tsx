import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fontFor, inkColor, type Ink, type TextVariant, type Weight } from '../../theme';

interface Props extends NativeTextProps {
  variant?: TextVariant;
  weight?: Weight;
  color?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of a Row. */
  grow?: boolean;
}

function wordsOf(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) =>
      isValidElement<{ children?: ReactNode }>(child)
        ? wordsOf(child.props.children)
        : String(child),
    )
    .join('');
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  const font = fontFor(wordsOf(rest.children), variant, weight);
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        font,
        { color: inkColor(color), textAlign: align },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
  grow: { flex: 1 },
});
