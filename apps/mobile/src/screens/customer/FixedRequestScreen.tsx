import { useFormikContext } from 'formik';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftForm, SubmitButton } from '../../components/form';
import { ItemRows } from '../../components/items/ItemRows';
import { NoteField } from '../../components/items/NoteField';
import {
  FIXED_REQUEST_DRAFT,
  fixedSchema,
  newFixedForm,
  requestOf,
} from '../../components/request/fixed-form';
import { VehicleSection } from '../../components/request/VehicleSection';
import { WhereAndWhen } from '../../components/request/WhereAndWhen';
import { Button, Screen, Section } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useBookingPlaced } from '../../hooks/useBookingPlaced';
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
  const send = useAction('requestFixed');
  const placed = useBookingPlaced();
  const { last } = useLastBooking();
  const [initialValues] = useState(() => newFixedForm(last));
  const otherWay = useRef(false);

  // "Book this driver again" makes the direct booking the main way, and the broadcast the other.
  const driver = route.params?.driver;
  const mainLabel = driver
    ? t('customer.request.seePrice', { name: driver.name })
    : t('customer.request.send');

  return (
    <DraftForm
      name={FIXED_REQUEST_DRAFT}
      initialValues={initialValues}
      schema={fixedSchema}
      onSubmit={async (form, draft) => {
        const request = requestOf(form);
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
        <WhereAndWhen />
        <Section title={t('load.items.title')}>
          <ItemRows />
          <NoteField />
        </Section>
        <VehicleSection />
        {/* At the end and not in a footer, so that nobody sends without passing the vehicle type. */}
        <SubmitButton icon={driver ? 'tag' : 'send'} label={mainLabel} />
        <OtherWay
          label={t(driver ? 'customer.direct.sendToAll' : 'customer.request.chooseMyself')}
          onPress={(submit) => {
            otherWay.current = true;
            void submit().finally(() => (otherWay.current = false));
          }}
        />
      </Screen>
    </DraftForm>
  );
}
