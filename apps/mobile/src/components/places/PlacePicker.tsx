import { LIMITS } from '@rural-cargo/shared';
import type { LatLng } from '@rural-cargo/shared/geo';
import { addressAt, toPlace } from '@rural-cargo/shared/places';
import type { ListedPlace, Place } from '@rural-cargo/shared/wire';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  keepPlacesAround,
  rememberPlace,
  useKeptPlaces,
  type PlacePurpose,
} from '../../store/places.store';
import { Input } from '../form';
import { Banner, Sheet } from '../ui';
import { MyLocationButton } from './MyLocationButton';
import { PlaceResults } from './PlaceResults';
import { PlaceShortlists } from './PlaceShortlists';

/** Leaves room in a label for the village that is added to an address. */
const MOST_TYPED = LIMITS.labelChars - 80;

interface Props {
  title: string;
  purpose: PlacePurpose;
  near?: LatLng | null;
  onPick: (place: Place) => void;
  /** Also called after a pick. */
  onClose: () => void;
}

export function PlacePicker({ title, purpose, near, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  /** Free text that waits for a listed place or a fix to give it a point. */
  const [address, setAddress] = useState<string | null>(null);
  const lastPickup = useKeptPlaces(({ recent }) => recent.pickup[0]);
  const centre = near ?? lastPickup ?? null;
  const searched = useDeferredValue(typed).trim();
  const marketsFirst = purpose === 'destination' && address === null;

  const pick = useCallback(
    (listed: ListedPlace): void => {
      const place = address === null ? listed : addressAt(address, listed);
      rememberPlace(purpose, place);
      if (purpose === 'pickup') void keepPlacesAround(place);
      onPick(toPlace(place));
      onClose();
    },
    [address, purpose, onPick, onClose],
  );
  const keepAsAddress = useCallback((text: string): void => {
    setAddress(text);
    setTyped('');
  }, []);

  const box = (
    <Input
      hideLabel
      autoFocus={!marketsFirst}
      autoCorrect={false}
      icon="search"
      enterKeyHint="search"
      maxLength={MOST_TYPED}
      label={t('places.search')}
      placeholder={t('places.search')}
      value={typed}
      onChangeText={setTyped}
    />
  );
  return (
    <Sheet visible full title={title} onClose={onClose} header={box}>
      {address !== null && (
        <Banner
          icon="pin"
          title={address}
          message={t('places.askVillage')}
          onDismiss={() => setAddress(null)}
        />
      )}
      {searched === '' ? (
        <>
          {purpose === 'pickup' && <MyLocationButton onFound={pick} />}
          <PlaceShortlists {...{ purpose, centre, marketsFirst }} onPick={pick} />
        </>
      ) : (
        <PlaceResults
          {...{ centre, marketsFirst }}
          typed={searched}
          onPick={pick}
          onAddress={purpose !== 'stop' && address === null ? keepAsAddress : undefined}
        />
      )}
    </Sheet>
  );
}
