import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../theme';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import type { IconName } from './icon-set';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** A figure, shown above the title. */
  value?: string;
  subtitle?: string;
  tone?: Tone;
  onPress: () => void;
  children?: ReactNode;
}

/** One of two side by side in a Row. */
export function Tile({
  icon,
  title,
  value,
  subtitle,
  tone,
  onPress,
  children,
}: Props): ReactElement {
  const label = [title, value, subtitle].filter(Boolean).join(', ');
  return (
    <Card label={label} onPress={onPress} style={{ flex: 1, alignSelf: 'stretch' }}>
      <Row justify="between">
        <IconTile name={icon} tone={tone} />
        <Icon name="chevron-right" color="secondary" />
      </Row>
      <Stack gap="none">
        {value ? <Text variant="heading">{value}</Text> : null}
        <Text variant={value ? 'caption' : 'subheading'} color={value ? 'secondary' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Card>
  );
}
