import {
  memo,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fontFor, radius, size, space } from '../../theme';
import { Icon, Row, Text, type IconName } from '../ui';
import { Field, type FieldProps } from './Field';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  right?: ReactNode;
  ref?: Ref<InputHandle>;
}

/** A text box that belongs to no form. Memoised, so that a key in another box does not redraw it. */
export const Input = memo(function Input(props: InputProps): ReactElement {
  const { label, hint, error, grow, hideLabel, icon, prefix, suffix, right, ...input } = props;
  const [focused, setFocused] = useState(false);
  const { fontFamily, fontSize } = fontFor(
    input.value || (input.placeholder ?? ''),
    'subheading',
    'regular',
  );
  return (
    <Field {...{ label, hint, error, grow, hideLabel }}>
      <Row style={[inputBox.box, focused && inputBox.focused, !!error && inputBox.wrong]}>
        {icon && <Icon name={icon} color={focused ? 'accent' : 'secondary'} />}
        {prefix ? (
          <Text variant="subheading" color="secondary" style={styles.affix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, { fontFamily, fontSize }, input.multiline && styles.multiline]}
        />
        {suffix ? (
          <Text color="secondary" style={styles.affix}>
            {suffix}
          </Text>
        ) : null}
        {right}
      </Row>
    </Field>
  );
});

/** The frame of a text box, for controls that should look like one. */
export const inputBox = StyleSheet.create({
  box: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.error },
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, paddingVertical: space.md, verticalAlign: 'top' },
  affix: { flexShrink: 0 },
});
