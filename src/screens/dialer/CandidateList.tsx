import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ROW_HEIGHT, SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import type { Candidate } from '../../services/search/searchByDigits';
import { useAppStore } from '../../stores/StoresContext';
import { CandidateRow } from './CandidateRow';
import { useDialerCall } from './useDialerCall';

export function CandidateList({ onDrag }: { onDrag: () => void }): ReactElement {
  const { t } = useTranslation();
  const input = useAppStore('dialer', (state) => state.input);
  const candidates = useAppStore('dialer', (state) => state.candidates);
  const matchCount = useAppStore('dialer', (state) => state.matchCount);
  const callNumber = useDialerCall();
  const list = useRef<FlashListRef<Candidate>>(null);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [input]);

  return (
    <FlashList
      ref={list}
      data={candidates}
      renderItem={({ item, index }) => (
        <CandidateRow candidate={item} position={index + 1} onCall={callNumber} />
      )}
      drawDistance={ROW_HEIGHT}
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={onDrag}
      ListFooterComponent={
        matchCount > candidates.length ? (
          <AppText variant="secondary" color="secondaryText" isCentered style={styles.footer}>
            {t('dialer.moreMatches', { shown: candidates.length, count: matchCount })}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { padding: SCREEN_MARGIN },
});
