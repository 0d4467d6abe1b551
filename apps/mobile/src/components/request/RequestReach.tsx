import type { VehicleType } from '@rural-cargo/shared';
import type { RequestPreview } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { Hire } from '../../offline/cache/queries';
import { Banner, Button, Card, DetailRow, Divider, Icon, Row, Text } from '../ui';
import { obstacleOf, presetPrices, reachOf } from './reach';

interface Props {
  preview: RequestPreview;
  type: VehicleType;
  hire: Hire;
  onType: (type: VehicleType) => void;
}

/** Who a request would reach, and what a fair price is. */
export function RequestReach({ preview, type, hire, onType }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reach = reachOf(preview, type);
  const { recipients, able } = reach;
  const others = preview.types.filter((each) => each.type !== type && each.able > 0);
  const prices = presetPrices(reach, format);
  const obstacle = obstacleOf(reach);
  const words = obstacle === 'nobody' && hire.bookingId ? 'nobodyElse' : obstacle;
  const trouble =
    words && t(`customer.request.${words}`, { weight: format.kg(hire.weightKg ?? 0) });

  return (
    <Card testID="reach">
      {trouble ? (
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
                count: other.able,
              })}
              onPress={() => onType(other.type)}
            />
          ))}
        </Banner>
      ) : (
        <Row gap="md" aria-live="polite">
          <Icon name="broadcast" size={24} color="success" />
          <Text grow variant="label">
            {t('customer.request.reach', { count: recipients })}
            {able < recipients && ` ${t('customer.request.able', { count: able })}`}
          </Text>
        </Row>
      )}
      <Divider />
      <DetailRow
        label={t('customer.request.roadKm')}
        value={t('booking.about', { value: format.km(preview.roadKm) })}
      />
      {prices && (
        <DetailRow color="price" label={t('customer.request.presetRange')} value={prices} />
      )}
    </Card>
  );
}
