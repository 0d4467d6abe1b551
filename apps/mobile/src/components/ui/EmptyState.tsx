import type { ReactElement, ReactNode } from 'react';
import { space, type Tone } from '../../theme';
import type { Action } from './Banner';
import { Button } from './Button';
import { IconTile } from './Icon';
import type { IconName } from './icon-set';
import { Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  children,
}: Props): ReactElement {
  return (
    <Stack gap="lg" style={{ paddingVertical: space.xl }}>
      <Stack align="center" style={{ paddingHorizontal: space.lg }}>
        <IconTile name={icon} tone={tone} size={56} />
        <Stack gap="xs">
          <Text variant="subheading" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="secondary" align="center">
              {message}
            </Text>
          ) : null}
        </Stack>
      </Stack>
      {action && <Button variant="tinted" {...action} />}
      {children}
    </Stack>
  );
}
