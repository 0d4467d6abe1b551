import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftForm } from '../../components/form';
import { confirmWeights } from '../../components/items/confirm-weights';
import { FareFooter } from '../../components/items/FareFooter';
import {
  loadFor,
  loadSchema,
  SHARED_LOAD_DRAFT,
  wireItems,
} from '../../components/items/load-form';
import { ItemRows } from '../../components/items/ItemRows';
import { NoteField } from '../../components/items/NoteField';
import { ChosenTrip } from '../../components/search/ChosenTrip';
import { Screen } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useBookingPlaced } from '../../hooks/useBookingPlaced';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';

export function ItemEntryScreen({ route, navigation }: ScreenProps<'ItemEntry'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useAction('bookShared');
  const placed = useBookingPlaced();
  const { weightKg, ...choice } = route.params;

  return (
    <DraftForm
      name={SHARED_LOAD_DRAFT}
      initialValues={loadFor(weightKg)}
      revive={(values, { reopened }) => (reopened ? values : loadFor(weightKg, values))}
      schema={loadSchema}
      onSubmit={async ({ items, note }, draft) => {
        const booking = { ...choice, items: wireItems(items), note };
        if (!(await confirmWeights(booking.items, format))) return;
        const outcome = await book.run(booking, { draft });
        if (!('error' in outcome)) return placed('BookingDetail', outcome.id, booking);
        const freeKg = outcome.error.params?.freeKg;
        if (typeof freeKg !== 'number') throw outcome.error;
        // The footer then gives the capacity message, with the room that is really left.
        navigation.setParams({ match: { ...choice.match, freeKg } });
      }}
    >
      <Screen title={t('load.items.title')} footer={<FareFooter match={choice.match} />}>
        <ChosenTrip {...choice} />
        <ItemRows />
        <NoteField />
      </Screen>
    </DraftForm>
  );
}
