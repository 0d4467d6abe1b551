import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui';
import type { TripChoice } from './ChosenTrip';
import { OtherVehiclesButton } from './OtherVehiclesButton';
import type { Gone } from './trip-today';

export function GoneFooter({ choice, gone }: { choice: TripChoice; gone: Gone }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="error"
        icon="truck-off"
        title={t('load.gone.title')}
        message={`${t(`load.gone.${gone}`)} ${t('load.gone.kept')}`}
      />
      <OtherVehiclesButton choice={choice} />
    </>
  );
}
