import type { ReactElement, ReactNode } from 'react';
import type { Action } from './Banner';
import { Button } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  right?: ReactNode;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, right, action, children }: Props): ReactElement {
  return (
    <Stack gap={action ? 'xs' : 'md'}>
      <Row>
        <Text grow variant="subheading" role="heading" aria-level={2}>
          {title}
        </Text>
        {right}
        {action && <Button compact variant="ghost" {...action} />}
      </Row>
      {children ? <Stack>{children}</Stack> : null}
    </Stack>
  );
}
