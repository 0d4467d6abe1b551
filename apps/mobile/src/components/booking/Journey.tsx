import type { Place } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import { colors, fontFor, space } from '../../theme';
import { Icon, Row, Stack, Text } from '../ui';

interface Props {
  from: Place;
  to: Place;
  large?: boolean;
}

export function Journey({ from, to, large }: Props): ReactElement {
  const label = usePlaceLabel();
  const variant = large ? 'subheading' : 'label';
  const firstLine = (place: Place): { height: number } => ({
    height: fontFor(label(place), variant).lineHeight,
  });
  return (
    <Stack gap="none">
      <Row align="stretch">
        <Stack gap="none" align="center">
          <Stack justify="center" style={firstLine(from)}>
            <Icon name="radio-on" size={18} color="secondary" />
          </Stack>
          <View style={styles.line} />
        </Stack>
        <Text grow variant={variant} style={styles.from}>
          {label(from)}
        </Text>
      </Row>
      <Row align="start">
        <Stack justify="center" style={firstLine(to)}>
          <Icon name="pin" size={18} />
        </Stack>
        <Text grow variant={variant}>
          {label(to)}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  from: { paddingBottom: space.sm },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.outline },
});
