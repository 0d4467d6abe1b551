import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space, tint, type Tone } from '../../theme';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
  children?: ReactNode;
}

const ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  info: 'info',
  warning: 'warning',
  success: 'success',
  error: 'error',
};

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack role={tone === 'error' ? 'alert' : 'status'} style={[styles.banner, tint(tone)]}>
      <Row gap="md">
        <Icon name={icon ?? ICONS[tone]} color={tone} size={22} />
        <Stack gap="none" grow>
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text color={title ? 'text' : tone}>{message}</Text>
        </Stack>
        {onDismiss && (
          <IconButton plain icon="close" label={t('common.dismiss')} onPress={onDismiss} />
        )}
      </Row>
      {action && <Button compact variant="secondary" {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.tile, borderWidth: 1 },
});
