import { FIXED_HIRE, OFFER_KINDS } from '@rural-cargo/shared';
import type { FixedRequest } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Section } from '../ui';

export function PlacesLeft({ places }: { places: FixedRequest['placesLeft'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('driver.request.placesLeft')}>
      <Card gap="sm" testID="places-left">
        {OFFER_KINDS.map((kind) => (
          <DetailRow
            key={kind}
            label={t(`driver.request.${kind}Places`)}
            value={t('driver.request.places', {
              left: places[kind],
              most: FIXED_HIRE.offersPerKind,
            })}
            color={places[kind] === 0 ? 'error' : undefined}
          />
        ))}
      </Card>
    </Section>
  );
}
