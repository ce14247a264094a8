import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ScrollContent } from '../../components/ScrollContent';
import { createStylesHook, usePalette } from '../../components/theme/ThemeContext';
import { useTranslation } from '../../components/TranslationContext';
import { CardGuide } from './CardGuide';
import { CameraDeniedBanner } from './SourceButtons';
import type { ImageSources } from './useImageSources';

/** The screen's content before the first scan. */
export function ScanIntro({ sources }: { sources: ImageSources }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <CameraDeniedBanner sources={sources} />
      <View style={styles.intro}>
        <CardGuide color={palette.accent} style={styles.guide}>
          <View style={styles.card}>
            <View style={styles.heading}>
              <IconTile icon="account" size={40} />
              <View style={styles.headingLines}>
                <View style={[styles.line, styles.nameLine]} />
                <View style={[styles.line, { width: '50%' }]} />
              </View>
            </View>
            <View style={[styles.line, { width: '60%' }]} />
            <View style={[styles.line, { width: '80%' }]} />
          </View>
        </CardGuide>
        <AppText role="heading" variant="title" isCentered>
          {t('cardScan.introTitle')}
        </AppText>
        <AppText color="secondaryText" isCentered style={styles.message}>
          {t('cardScan.introMessage')}
        </AppText>
      </View>
    </ScrollContent>
  );
}

const useStyles = createStylesHook((palette) => ({
  intro: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  guide: { width: 232, padding: 14, marginBottom: 16 },
  card: { flex: 1, gap: 8, padding: 16, borderRadius: 10, backgroundColor: palette.surface },
  heading: { flex: 1, flexDirection: 'row', gap: 12 },
  headingLines: { flex: 1, gap: 8, paddingTop: 6 },
  line: { height: 7, borderRadius: 4, backgroundColor: palette.divider },
  nameLine: { width: '80%', height: 10, borderRadius: 5, backgroundColor: palette.accent },
  message: { maxWidth: 300 },
}));
