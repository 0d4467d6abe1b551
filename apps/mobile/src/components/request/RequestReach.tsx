import type { VehicleType } from '@rural-cargo/shared';
import type { RequestPreview } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Banner, Button, Card, DetailRow, Divider, Icon, Row, Text } from '../ui';

interface Props {
  preview: RequestPreview;
  type: VehicleType;
  weightKg: number;
  onType: (type: VehicleType) => void;
}

/** Who a request would reach, and what a fair price is. */
export function RequestReach({ preview, type, weightKg, onType }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reach = preview.types.find((each) => each.type === type);
  const { recipients = 0, bigEnough = 0, presetRange } = reach ?? {};
  const others = preview.types.filter((each) => each.type !== type && each.bigEnough > 0);
  const prices = presetRange && [...new Set([presetRange.low, presetRange.high])];
  const trouble =
    recipients === 0
      ? t('customer.request.nobody')
      : t('customer.request.tooSmall', { weight: format.kg(weightKg) });

  return (
    <Card testID="reach">
      {bigEnough > 0 ? (
        <Row gap="md" aria-live="polite">
          <Icon name="broadcast" size={24} color="success" />
          <Text grow variant="label">
            {t('customer.request.reach', { count: recipients })}
            {bigEnough < recipients && ` ${t('customer.request.bigEnough', { count: bigEnough })}`}
          </Text>
        </Row>
      ) : (
        <Banner
          tone="warning"
          title={others.length > 0 ? undefined : trouble}
          message={others.length > 0 ? trouble : t('customer.request.sendAnyway')}
        >
          {others.map((other) => (
            <Button
              key={other.type}
              compact
              variant="secondary"
              icon={other.type}
              label={t('customer.request.otherType', {
                type: t(`common.vehicleType.${other.type}`),
                count: other.recipients,
              })}
              onPress={() => onType(other.type)}
            />
          ))}
        </Banner>
      )}
      <Divider />
      <DetailRow
        label={t('customer.request.roadKm')}
        value={t('booking.about', { value: format.km(preview.roadKm) })}
      />
      {prices && (
        <DetailRow
          color="price"
          label={t('customer.request.presetRange')}
          value={prices.map((price) => format.rupees(Math.round(price))).join(' – ')}
        />
      )}
    </Card>
  );
}
