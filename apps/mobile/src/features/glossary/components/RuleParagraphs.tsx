import { Button, defineStyles, spacing, Stack, Text } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { glossaryStrings } from '../glossary.strings';
import type { LegalPublisher } from '../legal-acts';
import type { RuleText } from '../rule-text';

const MAX_UNCOLLAPSED_COUNT = 10;
const COLLAPSED_COUNT = 6;

interface RuleParagraphsProps {
  ruleText: RuleText;
  publisher: LegalPublisher;
}

export function RuleParagraphs({ ruleText, publisher }: RuleParagraphsProps): ReactNode {
  const styles = useStyles();
  const t = useStrings(glossaryStrings);
  const { formatLocalDate } = useFormatter();
  const { paragraphs, versionDate } = ruleText;
  const [isCollapsed, setIsCollapsed] = useState(paragraphs.length > MAX_UNCOLLAPSED_COUNT);
  const visibleParagraphs = isCollapsed ? paragraphs.slice(0, COLLAPSED_COUNT) : paragraphs;

  return (
    <>
      <Stack gap="sm" style={styles.quotation}>
        {visibleParagraphs.map(({ depth, text }, index) => (
          <Text
            key={index}
            selectable
            accessibilityLanguage={publisher.language}
            color="secondary"
            style={{ marginLeft: depth * spacing.sm }}
          >
            {text}
          </Text>
        ))}
      </Stack>
      {isCollapsed && (
        <Button
          variant="neutral"
          icon="chevron-down"
          label={t('showFullText')}
          onPress={() => setIsCollapsed(false)}
        />
      )}
      <Stack gap="xxs">
        <Text variant="caption" color="tertiary">
          {t('versionNote', { date: formatLocalDate(versionDate) })}
        </Text>
        <Text variant="caption" color="tertiary">
          {publisher.attribution}
        </Text>
      </Stack>
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  quotation: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.divider },
}));
