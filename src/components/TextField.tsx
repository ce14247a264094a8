import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { CONTROL_RADIUS, FONT_FAMILY } from './theme/metrics';
import { createStylesHook, usePalette } from './theme/ThemeContext';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Hides the visible label where the context already names the field. */
  isLabelHidden?: boolean;
  error?: string;
  ref?: Ref<TextInput>;
}

/** A filled input for use on a surface, such as a `Card` or a `Sheet`. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.secondaryText}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
      {error ? (
        <AppText role="alert" variant="secondary" color="destructive">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: CONTROL_RADIUS - 2,
    borderWidth: 2,
    borderColor: palette.key,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: palette.key,
    color: palette.text,
    fontFamily: FONT_FAMILY,
    fontSize: 17,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.destructive },
}));
