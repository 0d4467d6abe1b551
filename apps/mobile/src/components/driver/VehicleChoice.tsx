import { formatRegNo } from '@rural-cargo/shared';
import type { VehicleOption } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Card, ListRow, Section, Stack } from '../ui';
import { canOffer } from './request-state';

interface Props {
  vehicles: VehicleOption[];
  chosenId: string;
  onChoose: (id: string) => void;
}

export function VehicleChoice({ vehicles, chosenId, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const able = vehicles.filter(canOffer);
  if (able.length < 2) return null;
  return (
    <Section title={t('driver.request.vehicle')}>
      <Card>
        <Stack gap="sm" role="radiogroup" aria-label={t('driver.request.vehicle')}>
          {able.map(({ id, type, regNo, capacityKg, presetAmount }) => (
            <ListRow
              key={id}
              icon={type}
              title={formatRegNo(regNo)}
              subtitle={[format.kg(capacityKg), presetAmount && format.rupees(presetAmount)]
                .filter(Boolean)
                .join(' · ')}
              selected={id === chosenId}
              onPress={() => onChoose(id)}
            />
          ))}
        </Stack>
      </Card>
    </Section>
  );
}
