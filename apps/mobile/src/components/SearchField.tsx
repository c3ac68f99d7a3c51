import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect, useRef } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { commonStrings } from '../locales/common';
import { useStrings } from '../locales/stringTable';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  placeholder: string;
  /** The last text reported. It is never written into the field, but an empty one clears it. */
  text: string;
  onChangeText: (text: string) => void;
}

/** Uncontrolled, so that a render never interrupts an input method's composition. */
export function SearchField({ label, placeholder, text, onChangeText }: Props): ReactNode {
  const strings = useStrings(commonStrings);
  const inputRef = useRef<TextInput>(null);
  const hasText = text !== '';

  useEffect(() => {
    if (!hasText) inputRef.current?.clear();
  }, [hasText]);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <Card isPadded={false} style={styles.field}>
      <Icon shape={Search} color="secondaryText" size={sizes.smallIcon} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoFocus
        autoCapitalize="none"
        spellCheck={false}
        // iOS would correct pinyin to English. On Android, turning this off disables some Chinese keyboards.
        autoCorrect={Platform.select({ ios: false })}
        enterKeyHint="search"
        onChangeText={onChangeText}
        style={styles.input}
      />
      {hasText && (
        <IconButton label={strings.clear} icon={CircleX} color="secondaryText" onPress={clearText} />
      )}
    </Card>
  );
}

/** Looks like the field, and opens the screen that has it. */
export function SearchButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable label={label} onPress={onPress}>
      <Card isPadded={false} style={styles.field}>
        <Icon shape={Search} color="secondaryText" size={sizes.smallIcon} />
        <Text color="secondaryText" numberOfLines={1} style={styles.buttonLabel}>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: 14,
    borderRadius: radii.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  buttonLabel: { flex: 1 },
});
