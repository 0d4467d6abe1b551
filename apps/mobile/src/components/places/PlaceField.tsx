import type { LatLng } from '@rural-cargo/shared/geo';
import type { Place } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import type { PlacePurpose } from '../../store/places.store';
import { space } from '../../theme';
import { Field, inputBox } from '../form';
import { Icon, Text, Touchable } from '../ui';
import { PlacePicker } from './PlacePicker';

interface Props {
  label: string;
  value: Place | null;
  onChange: (place: Place) => void;
  purpose: PlacePurpose;
  /** Places near this point rank first. By default, those near the person's last pickup. */
  near?: LatLng | null;
  error?: string;
  testID?: string;
}

export function PlaceField(props: Props): ReactElement {
  const { label, value, onChange, purpose, near, error, testID } = props;
  const { t } = useTranslation();
  const nameOf = usePlaceLabel();
  const [open, setOpen] = useState(false);
  const shown = value ? nameOf(value) : t(`places.choose.${purpose}`);
  return (
    <Field label={label} error={error}>
      <Touchable
        label={`${label}: ${shown}`}
        testID={testID}
        onPress={() => setOpen(true)}
        style={[inputBox.box, !!error && inputBox.wrong, styles.box]}
      >
        <Icon name={value?.marketId ? 'market' : 'pin'} color="accent" />
        <Text grow variant="subheading" weight="regular" color={value ? 'text' : 'secondary'}>
          {shown}
        </Text>
        <Icon name="search" color="secondary" />
      </Touchable>
      {open && (
        <PlacePicker
          title={label}
          purpose={purpose}
          near={near}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
});
