import { Chip, ChipRow, EmptyState, ListCardItem, SearchField, spacing } from '@hoverbook/ui';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { DisclaimerBanner } from '../../components/DisclaimerBanner';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { useLanguage, useStrings } from '../../i18n/useLocale';
import { TermRow } from './components/TermRow';
import { createGlossaryIndex, searchGlossary } from './glossary-search.rules';
import {
  GLOSSARY_TERMS,
  GLOSSARY_TOPICS,
  type GlossaryTerm,
  type GlossaryTopic,
} from './glossary-terms';
import { glossaryStrings } from './glossary.strings';

/** A search covers every topic, so typing clears the topic and choosing a topic clears the query. */
interface TermFilter {
  query: string;
  topic: GlossaryTopic | null;
}

const NO_FILTER: TermFilter = { query: '', topic: null };

export function GlossaryScreen(): ReactNode {
  const t = useStrings(glossaryStrings);
  const language = useLanguage();
  const [filter, setFilter] = useState(NO_FILTER);
  const listRef = useRef<FlashListRef<GlossaryTerm>>(null);
  const index = useMemo(() => createGlossaryIndex(GLOSSARY_TERMS, language), [language]);
  const terms = searchGlossary(index, filter.query).filter(
    (term) => filter.topic === null || term.topic === filter.topic,
  );

  function applyFilter(selection: Partial<TermFilter>): void {
    setFilter({ ...NO_FILTER, ...selection });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <>
      <SearchField
        label={t('search')}
        value={filter.query}
        onChangeText={(query) => applyFilter({ query })}
      />
      <ChipRow>
        {[null, ...GLOSSARY_TOPICS].map((topic) => (
          <Chip
            key={topic}
            label={topic ? t(`topic.${topic}`) : t('allTopics')}
            isSelected={topic === filter.topic}
            onPress={() => applyFilter({ topic })}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen title={t('title')} body="fixed" header={header}>
      <ScreenList
        ref={listRef}
        data={terms}
        keyExtractor={(term) => term.id}
        renderItem={({ item, index: rowIndex }) => (
          <ListCardItem isFirst={rowIndex === 0} isLast={rowIndex === terms.length - 1}>
            <TermRow term={item} />
          </ListCardItem>
        )}
        ListHeaderComponent={<DisclaimerBanner />}
        ListHeaderComponentStyle={{ paddingBottom: spacing.md }}
        ListEmptyComponent={
          <EmptyState
            icon="book-search-outline"
            title={t('noResultsTitle')}
            message={t('noResultsMessage')}
            action={{ label: t('showAllTerms'), onPress: () => applyFilter({}) }}
          />
        }
      />
    </Screen>
  );
}
