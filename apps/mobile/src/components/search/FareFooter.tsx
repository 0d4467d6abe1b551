import { sharedFare, toGrams, toKg } from '@rural-cargo/shared';
import type { TripMatch } from '@rural-cargo/shared/wire';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../i18n/useFormat';
import { SubmitButton } from '../form';
import { typedGrams } from '../items/item-rows';
import type { LoadForm } from '../items/load-form';
import { Fact, Row, Stack, Text } from '../ui';
import type { TripChoice } from './ChosenTrip';
import { OtherVehiclesButton } from './OtherVehiclesButton';
import { isAboutTrip } from './trip-today';
import type { FollowedTrip } from './useTripToday';

interface Props {
  /** As it was when she chose it. */
  choice: TripChoice;
  trip: FollowedTrip;
  /** Outlasts a double tap, whose second half must not agree to a price that the first brought. */
  busy: boolean;
}

function useChanges(seen: TripMatch, today: TripMatch): string[] {
  const { t } = useTranslation();
  const format = useFormat();
  const rate = ({ ratePerKg }: TripMatch): string =>
    t('common.perKg', { amount: format.rupees(ratePerKg) });
  const time = ({ pickupAt }: TripMatch): string => format.dayTime(pickupAt);
  return Object.entries({ rate, time })
    .filter(([, said]) => said(seen) !== said(today))
    .map(([what, said]) =>
      t(`load.changed.${what as 'rate' | 'time'}`, { before: said(seen), now: said(today) }),
    );
}

export function FareFooter({ choice, trip, busy }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { match, refusal } = trip;
  const grams = typedGrams(useFormikContext<LoadForm>().values.items);
  const excessKg = toKg(grams - toGrams(match.freeKg));
  const free = format.kg(match.freeKg);
  const leaving = !!useUser().deletionRequestedAt;
  const changes = useChanges(choice.match, match);

  const tripRefused = !!refusal && isAboutTrip(refusal);
  const obstacles = [
    excessKg > 0 && t('load.items.overCapacity', { free, excess: format.kg(excessKg) }),
    leaving && t('errors.deletion_requested'),
  ].filter((text) => text !== false);
  const unexplained = tripRefused && changes.length + obstacles.length === 0;
  const warnings = unexplained ? [t('load.changed.room', { free })] : changes;

  return (
    <>
      <Row justify="between" testID="load-total">
        <Stack gap="none">
          <Text variant="caption" color="secondary">
            {t('booking.totalWeight')}
          </Text>
          <Text variant="heading" color={excessKg > 0 ? 'error' : 'text'}>
            {format.kg(toKg(grams))}
          </Text>
        </Stack>
        <Stack gap="none" align="end">
          <Text variant="caption" color="secondary">
            {t('booking.amount.estimate')}
          </Text>
          <Text variant="heading" color="price">
            {format.rupees(sharedFare(match.ratePerKg, grams))}
          </Text>
        </Stack>
      </Row>
      {warnings.length + obstacles.length > 0 && (
        <Stack role="alert" gap="xs">
          {warnings.map((text, index) => (
            <Fact key={index} icon="warning" color="warning" text={text} />
          ))}
          {obstacles.map((text, index) => (
            <Fact key={index} icon="error" color="error" text={text} />
          ))}
        </Stack>
      )}
      {tripRefused && excessKg > 0 ? (
        <OtherVehiclesButton choice={choice} />
      ) : (
        <SubmitButton
          icon="check"
          label={t('load.items.submit')}
          disabled={busy || obstacles.length > 0}
          failureExplained={tripRefused || leaving}
        />
      )}
    </>
  );
}
