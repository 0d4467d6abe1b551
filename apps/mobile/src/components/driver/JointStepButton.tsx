import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import type { BookingView } from '../../offline/views';
import { freshPoint } from '../../store/position.store';
import { contactName } from '../booking/contact-name';
import { Button, ListRow, Sheet, Stack, Text } from '../ui';
import type { ButtonProps } from '../ui/Button';
import type { JointStep } from './run-order';
import { STAGE_ICONS } from './StageButton';

interface Props extends Pick<ButtonProps, 'variant'> {
  tripId: string;
  step: JointStep<BookingView>;
}

/** Moves several loads with one tap. Where their drops differ, it first asks which he has reached. */
export function JointStepButton({ tripId, step, variant }: Props): ReactElement {
  const { t } = useTranslation();
  const label = usePlaceLabel();
  const advance = useAction('advanceTrip');
  const [asking, setAsking] = useState(false);
  const { stage, groups } = step;
  const only = groups.length === 1 ? groups[0] : undefined;

  const move = (loads: BookingView[]): void => {
    setAsking(false);
    void advance.run({ tripId, stage, bookingIds: loads.map(({ id }) => id), ...freshPoint() });
  };
  return (
    <>
      <Button
        variant={variant}
        icon={STAGE_ICONS[stage]}
        label={
          only
            ? t(`driver.runSheet.all.${stage}`, {
                count: only.loads.length,
                place: label(only.drop),
              })
            : t('driver.runSheet.arriveAtDrop')
        }
        loading={advance.busy}
        onPress={() => (only ? move(only.loads) : setAsking(true))}
      />
      <Sheet
        visible={asking}
        title={t('driver.runSheet.whichDrop')}
        onClose={() => setAsking(false)}
      >
        <Text color="secondary">{t('driver.runSheet.whichDropDetail')}</Text>
        <Stack gap="sm">
          {groups.map(({ drop, loads }) => (
            <ListRow
              key={loads[0]?.id}
              icon="pin"
              title={`${label(drop)} · ${t('owner.trip.loads', { count: loads.length })}`}
              subtitle={loads.map(({ customer }) => contactName(customer, t)).join(', ')}
              onPress={() => move(loads)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
