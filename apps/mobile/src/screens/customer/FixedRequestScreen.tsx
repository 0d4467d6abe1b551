import { useFormikContext } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftForm, SubmitButton } from '../../components/form';
import { confirmWeights } from '../../components/items/confirm-weights';
import { ItemRows } from '../../components/items/ItemRows';
import { LoadTotal } from '../../components/items/LoadTotal';
import { NoteField } from '../../components/items/NoteField';
import {
  fixedDraftName,
  fixedSchema,
  newFixedForm,
  requestOf,
} from '../../components/request/fixed-form';
import { withTimeAhead } from '../../components/request/pickup-time';
import { ReplacedNotice } from '../../components/request/ReplacedNotice';
import { VehicleSection } from '../../components/request/VehicleSection';
import { WhereAndWhen } from '../../components/request/WhereAndWhen';
import { Banner, Button, Screen, Section } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useBookingPlaced } from '../../hooks/useBookingPlaced';
import { useReplacedRequest } from '../../hooks/useReplacedRequest';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../i18n/useFormat';
import { serverNow } from '../../store/clock.store';
import { useLastBooking } from '../../store/last-booking.store';
import type { ScreenProps } from '../../navigation/routes';

interface OtherWayProps {
  label: string;
  /** Runs the form's submit, noting that it came from this button. */
  onPress: (submit: () => Promise<unknown>) => void;
}

function OtherWay({ label, onPress }: OtherWayProps): ReactElement {
  const { submitForm, isSubmitting } = useFormikContext();
  return (
    <Button
      variant="tinted"
      icon="people"
      label={label}
      disabled={isSubmitting}
      onPress={() => onPress(submitForm)}
    />
  );
}

export function FixedRequestScreen({
  route,
  navigation,
}: ScreenProps<'FixedRequest'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const send = useAction('requestFixed');
  const placed = useBookingPlaced();
  const { last } = useLastBooking();
  const [initialValues] = useState(() => newFixedForm(last));
  const otherWay = useRef(false);
  const replaced = useReplacedRequest(route.params?.replaces);
  const { deletionRequestedAt } = useUser();

  // "Book this driver again" makes the direct booking the main way, and the broadcast the other.
  const driver = route.params?.driver;
  const mainLabel = driver
    ? t('customer.request.seePrice', { name: driver.name })
    : t('customer.request.send');

  if (replaced.taken) {
    return (
      <Screen title={t('common.hireType.fixed')}>
        <ReplacedNotice replaced={replaced} />
      </Screen>
    );
  }
  return (
    <DraftForm
      name={fixedDraftName(route.params?.replaces)}
      initialValues={initialValues}
      schema={fixedSchema}
      revive={(values) => withTimeAhead(values, serverNow())}
      onSubmit={async (form, draft) => {
        const request = { ...requestOf(form), replaces: replaced.openId };
        if (!(await confirmWeights(request.items, format))) return;
        if (otherWay.current !== !!driver) {
          return navigation.navigate('NearbyVehicles', { request, form: draft.link(), driver });
        }
        const outcome = await send.run(request, { draft });
        if ('error' in outcome) throw outcome.error;
        placed('Offers', outcome.id, request);
      }}
    >
      <Screen
        title={t('common.hireType.fixed')}
        subtitle={driver ? driver.name : t('customer.request.subtitle')}
      >
        {deletionRequestedAt && <Banner tone="warning" message={t('errors.deletion_requested')} />}
        <WhereAndWhen />
        <Section title={t('load.items.title')}>
          <ItemRows />
          <LoadTotal />
          <NoteField />
        </Section>
        <VehicleSection replaced={replaced} />
        <ReplacedNotice replaced={replaced} />
        {/* At the end and not in a footer, so that nobody sends without passing the vehicle type. */}
        {!deletionRequestedAt && (
          <>
            <SubmitButton icon={driver ? 'tag' : 'send'} label={mainLabel} />
            <OtherWay
              label={t(driver ? 'customer.direct.sendToAll' : 'customer.request.chooseMyself')}
              onPress={(submit) => {
                otherWay.current = true;
                void submit().finally(() => (otherWay.current = false));
              }}
            />
          </>
        )}
      </Screen>
    </DraftForm>
  );
}
