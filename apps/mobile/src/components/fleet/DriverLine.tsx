import { formatPhone } from '@rural-cargo/shared';
import type { Contact } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { CallButton } from '../booking/CallButton';
import { Avatar, Row, Stack, Text } from '../ui';

interface Props {
  driver: Contact;
  name: string;
  isMe: boolean;
}

export function DriverLine({ driver, name, isMe }: Props): ReactElement {
  return (
    <>
      <Row gap="md">
        <Avatar name={driver.name} />
        <Stack gap="none" grow>
          <Text variant="label">{name}</Text>
          {driver.phone ? (
            <Text variant="caption" color="secondary">
              {formatPhone(driver.phone)}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {!isMe && <CallButton contact={driver} />}
    </>
  );
}
