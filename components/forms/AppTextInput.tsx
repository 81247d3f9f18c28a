import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FocusedInputContext } from '@/components/overlays/BottomSheetScrollView';
import { useTheme } from '@/components/themeContext';
import { DURATIONS_MS, MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '@/constants/tokens';

export interface AppTextInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  variant: TextVariant;
}

/** A themed input. `autoFocus` waits until an enclosing overlay has finished opening. */
export function AppTextInput({
  label,
  variant,
  autoFocus,
  onBlur,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { accent, colours, isDark } = useTheme();
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  const setFocusedInput = useContext(FocusedInputContext);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!autoFocus) return undefined;
    const timeoutId = setTimeout(() => inputRef.current?.focus(), DURATIONS_MS.overlayOpen);
    return () => clearTimeout(timeoutId);
  }, [autoFocus]);

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colours.placeholderText}
      cursorColor={accent.solid}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      disableFullscreenUI
      onFocus={() => setFocusedInput(inputRef.current)}
      onBlur={(event) => {
        setFocusedInput(null);
        onBlur?.(event);
      }}
      style={[styles.input, { fontFamily, fontSize, color: colours.strongText }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
