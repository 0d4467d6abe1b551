import { formatPhone } from '@rural-cargo/shared';
import type { Contact } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../booking/CallButton';
import { contactName } from '../booking/contact-name';
import { Avatar, Card, Row, Stack, Text } from '../ui';

export function CustomerCard({ customer }: { customer: Contact }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={customer.name} />
        <Stack grow gap="none">
          <Text variant="subheading">{contactName(customer, t)}</Text>
          <Text variant="caption" color="secondary">
            {customer.phone ? formatPhone(customer.phone) : t('common.role.customer')}
          </Text>
        </Stack>
      </Row>
      <CallButton contact={customer} />
    </Card>
  );
}
