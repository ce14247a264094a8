import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ROW_HEIGHT, SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import { MAX_CANDIDATE_COUNT } from '../../services/search/searchByDigits';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { CandidateRow } from './CandidateRow';

interface CandidateListProps {
  viewportHeight: number;
  onDrag: () => void;
}

/**
 * While the user types, only the rows that fit are rendered, and they stay mounted between
 * searches. The rest follow on the first scroll. A virtualized list would measure and render its
 * rows again on every key press.
 */
export function CandidateList({ viewportHeight, onDrag }: CandidateListProps): ReactElement {
  const { dialer } = useStores();
  const candidateCount = useAppStore('dialer', (state) => state.candidates.length);
  const scrollView = useRef<ScrollView>(null);
  const [isBrowsing, setIsBrowsing] = useState(false);
  const rowCount = isBrowsing ? candidateCount : Math.ceil(viewportHeight / ROW_HEIGHT);

  useEffect(() => {
    if (!isBrowsing) return;
    return dialer.subscribe(({ input }, previous) => {
      if (input === previous.input) return;
      scrollView.current?.scrollTo({ y: 0, animated: false });
      setIsBrowsing(false);
    });
  }, [dialer, isBrowsing]);

  return (
    <ScrollView
      ref={scrollView}
      style={candidateCount === 0 && styles.hidden}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setIsBrowsing(true)}
      onScrollBeginDrag={onDrag}
    >
      <View style={{ minHeight: candidateCount * ROW_HEIGHT }}>
        {Array.from({ length: rowCount }, (_value, index) => (
          <View key={index} style={index >= candidateCount && styles.hidden}>
            <CandidateRow index={index} />
          </View>
        ))}
      </View>
      <MatchCountNotice />
    </ScrollView>
  );
}

function MatchCountNotice(): ReactElement | null {
  const { t } = useTranslation();
  const matchCount = useAppStore('dialer', (state) => state.matchCount);
  if (matchCount <= MAX_CANDIDATE_COUNT) return null;
  return (
    <AppText variant="secondary" color="secondaryText" isCentered style={styles.notice}>
      {t('dialer.moreMatches', { shown: MAX_CANDIDATE_COUNT, count: matchCount })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  notice: { padding: SCREEN_MARGIN },
});
