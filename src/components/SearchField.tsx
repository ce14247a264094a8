import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { CONTROL_RADIUS, FONT_FAMILY } from './theme/metrics';
import { createStylesHook, usePalette } from './theme/ThemeContext';
import { useTranslation } from './TranslationContext';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={placeholder}
        placeholderTextColor={palette.secondaryText}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.3}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="secondaryText"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 2,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: palette.text,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
  },
}));
