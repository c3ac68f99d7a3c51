import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../theme/tokens';
import { joinStyles } from './joinStyles';
import { Section } from './Section';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/**
 * The field takes `defaultValue` and never `value` or `maxLength`: writing text back into the native
 * field interrupts an input method's composition. Change its `key` to replace the text.
 */
interface Props extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, ...inputProps }: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  // React Native writes a changed defaultValue into the field too, so only the first one is passed on.
  const [initialText] = useState(inputProps.defaultValue);
  const invalid = error !== undefined;
  useAnnouncement(error);
  return (
    <Section title={label} footer={invalid ? undefined : hint}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        defaultValue={initialText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={joinStyles(styles, 'input', { multiline: inputProps.multiline, focused, invalid })}
      />
      {invalid && (
        <Text preset="caption" color="error" role="alert">
          {error}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.medium,
    fontSize: typography.body.fontSize,
    color: colors.text,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.button,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
});
