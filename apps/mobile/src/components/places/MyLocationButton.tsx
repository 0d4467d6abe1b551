import type { ListedPlace } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyLocation } from '../../hooks/useMyLocation';
import { Banner, Button } from '../ui';

interface Props {
  onFound: (place: ListedPlace) => void;
}

export function MyLocationButton({ onFound }: Props): ReactElement {
  const { t } = useTranslation();
  const { locate, locating, failure } = useMyLocation(onFound);
  return (
    <>
      <Button
        variant="tinted"
        icon="locate"
        label={t(locating ? 'places.locating' : 'places.useLocation')}
        loading={locating}
        onPress={locate}
      />
      {failure && <Banner tone="warning" message={t(`places.noLocation.${failure}`)} />}
    </>
  );
}
