import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftForm } from '../../components/form';
import { confirmWeights } from '../../components/items/confirm-weights';
import { ItemRows } from '../../components/items/ItemRows';
import {
  loadFor,
  loadSchema,
  SHARED_LOAD_DRAFT,
  wireItems,
} from '../../components/items/load-form';
import { NoteField } from '../../components/items/NoteField';
import { ChosenTrip } from '../../components/search/ChosenTrip';
import { FareFooter } from '../../components/search/FareFooter';
import { GoneFooter } from '../../components/search/GoneFooter';
import { useTripToday } from '../../components/search/useTripToday';
import { Screen } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useBookingPlaced } from '../../hooks/useBookingPlaced';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { rememberTrip } from '../../store/booked-trips.store';
import { findDraft } from '../../store/draft.store';

export function ItemEntryScreen({ route }: ScreenProps<'ItemEntry'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useAction('bookShared');
  const placed = useBookingPlaced();
  const { weightKg, ...choice } = route.params;
  const trip = useTripToday(choice, findDraft(SHARED_LOAD_DRAFT)?.failure);
  const { match, gone } = trip;

  return (
    <DraftForm
      name={SHARED_LOAD_DRAFT}
      initialValues={loadFor(weightKg)}
      revive={(values, { reopened }) => (reopened ? values : loadFor(weightKg, values))}
      schema={loadSchema}
      onSubmit={async ({ items, note }, draft) => {
        const seen = { match, expectedPickupAt: match.pickupAt };
        const booking = { ...choice, ...seen, items: wireItems(items), note };
        if (!(await confirmWeights(booking.items, format))) return;
        const outcome = await book.run(booking, { draft });
        if ('error' in outcome) {
          trip.refused(outcome.error);
          throw outcome.error;
        }
        rememberTrip(outcome.id, match);
        placed('BookingDetail', outcome.id, booking);
      }}
    >
      <Screen
        title={t('load.items.title')}
        footer={
          gone ? (
            <GoneFooter choice={choice} gone={gone} />
          ) : (
            <FareFooter choice={choice} trip={trip} busy={book.busy} />
          )
        }
      >
        <ChosenTrip {...choice} match={match} onSale={!gone} />
        <ItemRows />
        <NoteField />
      </Screen>
    </DraftForm>
  );
}
