import {
  Button,
  Callout,
  Card,
  IconTile,
  Row,
  Skeleton,
  SkeletonGroup,
  Stack,
  Text,
} from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useOpenLink } from '../../../components/useOpenLink';
import { commonStrings } from '../../../i18n/common.strings';
import { useLanguage, useStrings } from '../../../i18n/useLocale';
import { localizeCitation } from '../citation';
import type { GlossaryTerm } from '../glossary-terms';
import { glossaryStrings } from '../glossary.strings';
import { PUBLISHER_BY_ACT_ID } from '../legal-acts';
import { useRuleText } from '../useRuleText';
import { RuleParagraphs } from './RuleParagraphs';

export function RuleTextCard({ term }: { term: GlossaryTerm }): ReactNode {
  const t = useStrings(glossaryStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const openLink = useOpenLink();
  const { data: ruleText, isPending, isError, refetch } = useRuleText(term.id);
  const publisher = PUBLISHER_BY_ACT_ID[term.actId];
  const caption = [t('originalText'), ruleText && t(`textLanguage.${publisher.language}`)];

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="scale-balance" tone="brand" />
        <Stack gap="none" fill>
          <Text role="heading" variant="rowTitle">
            {localizeCitation(term.citation, language)}
          </Text>
          <Text variant="caption" color="tertiary">
            {caption.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Row>
      {isPending && (
        <SkeletonGroup>
          <Skeleton />
          <Skeleton />
          <Skeleton width="60%" />
        </SkeletonGroup>
      )}
      {isError && (
        <Callout
          tone="danger"
          message={t('textFailed')}
          action={{ label: tCommon('tryAgain'), onPress: refetch }}
        />
      )}
      {ruleText === null && <Text color="secondary">{t('textNotIncluded')}</Text>}
      {ruleText && <RuleParagraphs key={term.id} ruleText={ruleText} publisher={publisher} />}
      <Button
        variant="tint"
        icon="open-in-new"
        label={t('readAt', { publisher: publisher.name })}
        onPress={() => openLink(publisher.getUrl(term.actId, language))}
      />
    </Card>
  );
}
