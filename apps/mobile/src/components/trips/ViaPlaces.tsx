import { LIMITS } from '@rural-cargo/shared';
import { distanceKm } from '@rural-cargo/shared/geo';
import type { Place } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import { useViaSuggestions } from '../../hooks/useViaSuggestions';
import { useFormat } from '../../i18n/useFormat';
import { space } from '../../theme';
import { Field, useFormField } from '../form';
import { PlacePicker } from '../places/PlacePicker';
import { Banner, Button, Card, Chip, IconButton, Row, Text } from '../ui';
import { bestLeg, longLeg, withVia } from './route-plan';
import { useRouteName } from './useRouteName';

/** The places between a route's chosen ends: those added, and the ways to add more. */
export function ViaPlaces({ stops }: { stops: Place[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = usePlaceLabel();
  const routeName = useRouteName();
  const { value: via, setValue: setVia } = useFormField<Place[]>('via');
  const [picking, setPicking] = useState(false);
  const towns = useViaSuggestions(stops).filter((town) =>
    stops.every((stop) => distanceKm(stop, town) > 0),
  );
  const long = longLeg(stops);
  const add = (place: Place): void => setVia(withVia(via, place, bestLeg(stops, place)));
  const hasRoom = via.length < LIMITS.viaPlaces;

  // The towns come first, so that the sketch above is seen to bend and they stay under the thumb.
  return (
    <>
      {hasRoom && towns.length > 0 && (
        <Field label={t('owner.route.towns')}>
          <Row wrap testID="via-suggestions">
            {towns.map((town) => (
              <Chip
                key={`${town.lat},${town.lng}`}
                icon="plus"
                label={nameOf(town)}
                accessibilityLabel={t('owner.route.addTown', { place: nameOf(town) })}
                onPress={() => add(town)}
              />
            ))}
          </Row>
        </Field>
      )}
      {via.length > 0 && <ViaList via={via} onChange={setVia} />}
      {hasRoom && long && (
        <Banner
          tone="warning"
          icon="route"
          title={`${routeName(long.from, long.to)}: ${format.km(long.km)}`}
          message={t('owner.route.longLeg')}
        />
      )}
      {hasRoom && (
        <Button
          variant="secondary"
          icon="pin-add"
          label={t('owner.route.addVia')}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <PlacePicker
          title={t('owner.route.addVia')}
          purpose="stop"
          near={long?.from ?? stops[0]}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function ViaList({
  via,
  onChange,
}: {
  via: Place[];
  onChange: (via: Place[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  const nameOf = usePlaceLabel();
  const without = (index: number): Place[] => via.filter((_, other) => other !== index);
  return (
    <Field label={t('owner.route.via')}>
      <Card inset gap="none" testID="via-places" style={LIST}>
        {via.map((place, index) => (
          <Row key={index} gap="xs">
            <Text grow>{`${index + 1}. ${nameOf(place)}`}</Text>
            {index > 0 && (
              <IconButton
                plain
                icon="arrow-up"
                color="secondary"
                label={t('owner.route.moveUp', { place: nameOf(place) })}
                onPress={() => onChange(withVia(without(index), place, index - 1))}
              />
            )}
            <IconButton
              plain
              icon="close"
              color="secondary"
              label={t('owner.route.removeVia', { place: nameOf(place) })}
              onPress={() => onChange(without(index))}
            />
          </Row>
        ))}
      </Card>
    </Field>
  );
}

const LIST = { paddingVertical: space.none, paddingRight: space.none };
