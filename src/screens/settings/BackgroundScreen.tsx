import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { BACKGROUND_COLORS } from '../../components/theme/palette';
import { createStylesHook, usePalette } from '../../components/theme/ThemeContext';
import { useTranslation } from '../../components/TranslationContext';
import { BACKGROUND_COLOR_NAMES } from '../../services/settings/settings';
import { useAppStore } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';
import { ChoiceGrid } from './ChoiceGrid';
import { ChoiceTile } from './ChoiceTile';

export function BackgroundScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const runAction = useRunAction();
  const colorScheme = usePalette().isDark ? 'dark' : 'light';
  const { backgroundColor, backgroundImageKey, setBackgroundColor, pickBackgroundImage } =
    useAppStore('settings', (state) => state);
  const hasImage = backgroundImageKey !== null;

  return (
    <Screen header={<StackHeader title={t('settings.background')} />}>
      <ScrollContent>
        <Section title={t('settings.backgroundColor')}>
          <ChoiceGrid columnCount={3}>
            {BACKGROUND_COLOR_NAMES.map((name) => (
              <ChoiceTile
                key={name}
                label={t(`settings.colors.${name}`)}
                isSelected={!hasImage && name === backgroundColor}
                onPress={() => runAction(() => setBackgroundColor(name))}
              >
                <View
                  style={[styles.swatch, { backgroundColor: BACKGROUND_COLORS[name][colorScheme] }]}
                >
                  <View style={styles.swatchTitle} />
                  <View style={styles.swatchCard} />
                </View>
              </ChoiceTile>
            ))}
          </ChoiceGrid>
        </Section>

        <Section title={t('settings.backgroundImage')} footnote={t('settings.backgroundImageHint')}>
          <RowCard>
            <ListRow
              title={t(hasImage ? 'settings.changeImage' : 'settings.chooseImage')}
              leading={<IconTile icon="image-outline" />}
              onPress={() => runAction(pickBackgroundImage)}
            />
            {hasImage && (
              <ListRow
                title={t('settings.removeImage')}
                titleColor="destructive"
                leading={<IconTile icon="image-off-outline" tone="destructive" />}
                onPress={() => runAction(() => setBackgroundColor(backgroundColor))}
              />
            )}
          </RowCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStylesHook((palette) => ({
  swatch: {
    width: 64,
    height: 88,
    justifyContent: 'space-between',
    padding: 10,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  swatchTitle: {
    width: 24,
    height: 6,
    marginTop: 4,
    borderRadius: 3,
    backgroundColor: palette.text,
  },
  swatchCard: { height: 24, borderRadius: 8, backgroundColor: palette.surface },
}));
