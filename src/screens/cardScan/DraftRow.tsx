import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { usePalette } from '../../components/theme/ThemeContext';
import { useTranslation } from '../../components/TranslationContext';
import { areDraftFieldsValid, getFilledTexts } from '../../services/cardScan/draftFields';
import type { ScanDraft } from '../../services/cardScan/scanDraft';
import { CardThumbnail } from './CardThumbnail';

interface DraftRowProps {
  draft: ScanDraft;
  isDuplicate: boolean;
  onPress: () => void;
}

export function DraftRow({ draft, isDuplicate, onPress }: DraftRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const rowProps = {
    leading: <CardThumbnail imageKey={draft.imageKey} />,
    trailing: <Icon name="chevron-right" size={20} />,
    numberOfLines: 1,
    onPress,
  };

  if (draft.state === 'reading') {
    const spinner = <ActivityIndicator aria-hidden color={palette.accent} />;
    return (
      <ListRow
        {...rowProps}
        title={t('cardScan.reading')}
        titleColor="secondaryText"
        trailing={spinner}
      />
    );
  }
  if (draft.state === 'error') {
    return (
      <ListRow
        {...rowProps}
        title={t('cardScan.noText')}
        titleColor="destructive"
        subtitle={t('cardScan.noTextHint')}
      />
    );
  }

  const [title = t('common.noName'), subtitle] = getFilledTexts(draft.fields);
  const isInvalid = !areDraftFieldsValid(draft.fields);
  return (
    <ListRow {...rowProps} title={title} subtitle={subtitle}>
      {(isInvalid || isDuplicate) && (
        <View style={styles.badge}>
          <Badge
            tone="warning"
            label={t(isInvalid ? 'cardScan.invalidBadge' : 'cardScan.duplicateBadge')}
          />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start', marginTop: 4 },
});
