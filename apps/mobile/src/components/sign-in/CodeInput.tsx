import { SIGN_IN, toLatinDigits } from '@rural-cargo/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { size } from '../../theme';
import { Field, inputBox } from '../form';
import { Row, Text } from '../ui';

interface Props {
  label: string;
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Takes the code out of what was typed, or out of a whole pasted SMS. */
function readCode(typed: string): string {
  const text = toLatinDigits(typed);
  const whole = new RegExp(`\\b\\d{${SIGN_IN.codeDigits}}\\b`).exec(text)?.[0];
  return whole ?? text.replace(/\D/g, '').slice(0, SIGN_IN.codeDigits);
}

/** One real input under six drawn boxes, so that pasting and the keyboard's SMS suggestion work. */
export function CodeInput({ label, value, error, onChange }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const next = Math.min(value.length, SIGN_IN.codeDigits - 1);
  return (
    <Field label={label} error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: SIGN_IN.codeDigits }, (_, place) => (
            <View
              key={place}
              style={[
                inputBox.box,
                styles.box,
                !!error && inputBox.wrong,
                focused && place === next && inputBox.focused,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {value[place] ?? ''}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(typed) => onChange(readCode(typed))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: size.control + 4,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view that is wholly clear.
  input: {
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
