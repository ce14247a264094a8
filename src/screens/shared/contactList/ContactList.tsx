import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useContext, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { SCREEN_MARGIN } from '../../../components/theme/metrics';
import { BackgroundImageContext, createStylesHook } from '../../../components/theme/ThemeContext';
import { useTranslation } from '../../../components/TranslationContext';
import type { TextMatch } from '../../../services/search/searchByText';
import { ContactMatchRow, type ContactHandlers } from './ContactMatchRow';
import { INDEX_BAR_WIDTH, SectionIndexBar } from './SectionIndexBar';

/** A shorter list would have a section header above almost every row. */
const MIN_CONTACTS_FOR_SECTIONS = 20;

/** A string is a section header. */
type ListItem = TextMatch | string;

interface ContactListProps extends ContactHandlers {
  /** The query that produced `matches`. When it is blank, a long list has alphabetical sections. */
  query: string;
  matches: readonly TextMatch[];
  /** Makes the rows checkboxes. */
  selectedIds?: ReadonlySet<string>;
}

/**
 * Never pass it deferred or transition values: FlashList changes its layout state while it renders,
 * so after an interrupted render it asks for rows that do not exist.
 */
export function ContactList({
  query,
  matches,
  selectedIds,
  ...handlers
}: ContactListProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  // A sticky header is opaque, and would draw a band across a background image.
  const hasStickyHeaders = useContext(BackgroundImageContext) === null;
  const isSearching = query.trim() !== '';
  const hasSections = !isSearching && matches.length >= MIN_CONTACTS_FOR_SECTIONS;
  const items = useMemo(() => {
    if (hasSections) return insertSectionHeaders(matches);
    const countKey = isSearching ? 'contacts.resultCount' : 'common.contactCount';
    return [t(countKey, { count: matches.length }), ...matches];
  }, [hasSections, isSearching, matches, t]);
  const headerIndexByLetter = useMemo(
    () => indexHeaders(hasSections ? items : []),
    [hasSections, items],
  );
  const headerIndices = useMemo(() => [...headerIndexByLetter.values()], [headerIndexByLetter]);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function scrollToLetter(letter: string): void {
    const index = headerIndexByLetter.get(letter) ?? 0;
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  function renderItem({ item, target }: { item: ListItem; target: string }): ReactElement {
    if (typeof item === 'string') {
      return (
        <View style={[styles.header, target === 'StickyHeader' && styles.stickyHeader]}>
          <AppText role="heading" variant="label" color="secondaryText">
            {item}
          </AppText>
        </View>
      );
    }
    return (
      <View style={hasSections && styles.besideIndexBar}>
        <ContactMatchRow match={item} isChecked={selectedIds?.has(item.contact.id)} {...handlers} />
      </View>
    );
  }

  if (isSearching && matches.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t('common.noResults')}
        message={t('contacts.noResultsMessage', { query: query.trim() })}
      />
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? `header:${item}` : item.contact.id)}
        getItemType={(item) => typeof item}
        stickyHeaderIndices={hasStickyHeaders ? headerIndices : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={!hasSections}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {hasSections && (
        <SectionIndexBar
          letters={[...headerIndexByLetter.keys()]}
          onSelectLetter={scrollToLetter}
        />
      )}
    </View>
  );
}

function insertSectionHeaders(matches: readonly TextMatch[]): ListItem[] {
  const items: ListItem[] = [];
  let currentLetter = '';
  for (const match of matches) {
    if (match.entry.sectionLetter !== currentLetter) {
      currentLetter = match.entry.sectionLetter;
      items.push(currentLetter);
    }
    items.push(match);
  }
  return items;
}

function indexHeaders(items: readonly ListItem[]): Map<string, number> {
  const indexByLetter = new Map<string, number>();
  items.forEach((item, index) => typeof item === 'string' && indexByLetter.set(item, index));
  return indexByLetter;
}

const useStyles = createStylesHook((palette) => ({
  container: { flex: 1, overflow: 'hidden' },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  stickyHeader: { backgroundColor: palette.background },
  besideIndexBar: { paddingRight: INDEX_BAR_WIDTH - 12 },
}));
