import { ListRow, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useLanguage } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { GlossaryTerm } from '../glossary-terms';

export function TermRow({ term }: { term: GlossaryTerm }): ReactNode {
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={term.term[language]}
      onPress={() => navigation.navigate('GlossaryTerm', { termId: term.id })}
    >
      <Text variant="caption" color="tertiary" numberOfLines={2}>
        {term.definition[language]}
      </Text>
    </ListRow>
  );
}
