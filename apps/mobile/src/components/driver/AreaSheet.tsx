import { LIMITS } from '@rural-cargo/shared';
import type { DriverProfile, Place } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import { errorMessage } from '../../i18n/error-message';
import { useFormat } from '../../i18n/useFormat';
import { Field } from '../form';
import { PlaceField } from '../places/PlaceField';
import { Banner, Button, ChipGroup, Sheet, Stack, Stepper } from '../ui';

const STEP_KM = 5;
const USUAL_KM = [10, 25, 50, 100];

interface Props {
  profile: DriverProfile;
  /** Saving also makes the driver available. */
  goAvailable: boolean;
  onClose: () => void;
}

export function AreaSheet({ profile, goAvailable, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = usePlaceLabel();
  const update = useAction('updateDriver');
  const { baseLat: lat, baseLng: lng, baseLabel } = profile;
  const [base, setBase] = useState<Place | null>(
    lat === null || lng === null ? null : { lat, lng, label: baseLabel ?? t('driver.area.base') },
  );
  const [coverageKm, setCoverageKm] = useState(profile.coverageKm);
  const [tried, setTried] = useState(false);

  const save = async (): Promise<void> => {
    setTried(true);
    if (!base) return;
    const area = { baseLat: base.lat, baseLng: base.lng, baseLabel: label(base), coverageKm };
    const change = goAvailable ? { ...area, available: true } : area;
    if (!('error' in (await update.run(change, { inPlace: true })))) onClose();
  };

  return (
    <Sheet
      visible
      title={t('driver.area.title')}
      onClose={onClose}
      footer={
        <Button
          icon={goAvailable ? 'power' : 'check'}
          label={t(goAvailable ? 'driver.home.goAvailable' : 'common.save')}
          loading={update.busy}
          onPress={() => void save()}
        />
      }
    >
      {update.error && <Banner tone="error" message={errorMessage(update.error)} />}
      <PlaceField
        label={t('driver.area.base')}
        purpose="pickup"
        value={base}
        near={base}
        onChange={setBase}
        error={tried && !base ? t('driver.area.baseNeeded') : undefined}
      />
      <Field label={t('driver.area.coverage')} hint={t('driver.area.coverageHint')}>
        <Stack>
          <Stepper
            label={t('driver.area.coverage')}
            value={coverageKm}
            onChange={setCoverageKm}
            min={LIMITS.minCoverageKm}
            max={LIMITS.maxCoverageKm}
            step={STEP_KM}
            format={format.km}
          />
          <ChipGroup
            fill
            label={t('driver.area.coverage')}
            options={USUAL_KM.map((km) => ({ value: km, label: format.number(km) }))}
            value={coverageKm}
            onChange={setCoverageKm}
          />
        </Stack>
      </Field>
    </Sheet>
  );
}
