import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { space, type Space } from '../../theme';

const ALIGN = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;
const JUSTIFY = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
} as const;

interface Props extends ViewProps {
  gap?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  /** Takes the free room of its parent. */
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  align = 'stretch',
  justify = 'start',
  grow,
  style,
  ...rest
}: Props): ReactElement {
  const layout = { gap: space[gap], alignItems: ALIGN[align], justifyContent: JUSTIFY[justify] };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return (
    <Stack
      gap="sm"
      align="center"
      {...rest}
      style={[
        { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap', maxWidth: '100%' },
        style,
      ]}
    />
  );
}
