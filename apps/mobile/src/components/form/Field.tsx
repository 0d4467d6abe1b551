import type { ReactElement, ReactNode } from 'react';
import { Icon, Row, Stack, Text } from '../ui';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a Row equally with its neighbours. */
  grow?: boolean;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  grow,
  hideLabel,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs" grow={grow} style={grow && { alignSelf: 'flex-start' }}>
      {!hideLabel && (
        <Text variant="caption" weight="semibold" color="neutral">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Row gap="xs" role="alert">
          <Icon name="error" size={16} color="error" />
          <Text variant="caption" color="error">
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
