import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, inkColor, radius, type Tone } from '../../theme';

interface Props {
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

export function Meter({ label, value, max, tone = 'accent' }: Props): ReactElement {
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: inkColor(tone) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, backgroundColor: colors.hairline },
  bar: { height: 8, borderRadius: radius.pill },
});
