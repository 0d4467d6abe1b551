import { formatPhone } from '@rural-cargo/shared';
import type { Contact } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, toast } from '../ui';
import type { ButtonProps } from '../ui/Button';

interface Props extends Pick<ButtonProps, 'variant' | 'compact' | 'grow'> {
  contact: Contact | null;
}

export function CallButton({ contact, variant = 'tinted', ...look }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!contact?.phone) return null;
  const { name, phone } = contact;
  const call = (): void => {
    Linking.openURL(`tel:${phone}`).catch(() =>
      toast.info(t('booking.cannotCall', { phone: formatPhone(phone) })),
    );
  };
  return (
    <Button
      {...look}
      variant={variant}
      icon="phone"
      label={t('common.call')}
      accessibilityLabel={t('booking.call', { name: name || formatPhone(phone) })}
      onPress={call}
    />
  );
}
