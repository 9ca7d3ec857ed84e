import { preventUnitLineBreaks } from '@hoverbook/core/unit-spacing';
import { Card, EmptyState, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { DisclaimerBanner } from '../../components/DisclaimerBanner';
import { Screen } from '../../components/Screen';
import { useLanguage, useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { RuleTextCard } from './components/RuleTextCard';
import { findGlossaryTerm } from './glossary-terms';
import { glossaryStrings } from './glossary.strings';

export function GlossaryTermScreen({ route, navigation }: ScreenProps<'GlossaryTerm'>): ReactNode {
  const t = useStrings(glossaryStrings);
  const language = useLanguage();
  const term = findGlossaryTerm(route.params.termId);

  if (!term) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="book-search-outline"
          title={t('unknownTermTitle')}
          message={t('unknownTermMessage')}
          action={{ label: t('showAllTerms'), onPress: () => navigation.replace('Glossary') }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} header={<DisclaimerBanner />} scrollKey={term.id}>
      <Stack gap="xxs">
        <Text variant="caption" weight="semibold" color="brand">
          {t(`topic.${term.topic}`)}
        </Text>
        <Text role="heading" variant="title">
          {term.term[language]}
        </Text>
      </Stack>
      <Card gap="xs">
        <Text role="heading" variant="rowTitle">
          {t('plainDefinition')}
        </Text>
        <Text selectable>{preventUnitLineBreaks(term.definition[language])}</Text>
      </Card>
      <RuleTextCard term={term} />
    </Screen>
  );
}
