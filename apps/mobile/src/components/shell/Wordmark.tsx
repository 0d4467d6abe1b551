import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, WORDMARK_FONT } from '../../theme';
import { Row } from '../ui';
import { LOGO_PATHS } from './logo-paths';

export function Wordmark({ size }: { size: number }): ReactElement {
  return (
    <Row gap="md">
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 48 48">
          <Rect width={48} height={48} rx={13} fill={colors.accent} />
          {LOGO_PATHS.map((path) => (
            <Path key={path} d={path} fill={colors.onAccent} fillRule="evenodd" />
          ))}
        </Svg>
      </View>
      <Text allowFontScaling={false} style={[styles.name, { fontSize: size * 0.54 }]}>
        Rural <Text style={styles.accent}>Cargo</Text>
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: WORDMARK_FONT, color: colors.text, letterSpacing: -0.5 },
  accent: { color: colors.accentBright },
});
