import { Button, EmptyState, ListCardItem, SectionHeader, spacing, Stack } from '@hoverbook/ui';
import type { ReactElement, ReactNode } from 'react';
import { DisclaimerBanner } from '../../components/DisclaimerBanner';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { UnreadableRecordsNotice } from '../../components/UnreadableRecordsNotice';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useDependencies } from '../../platform/useDependencies';
import { useStoredValue } from '../../storage/useDatabase';
import { type AssessmentDraft, assessmentDraftsValue } from './assessment-draft.schema';
import { EDITOR_ROUTE_BY_KIND, ICON_BY_KIND } from './assessment-kinds';
import { AssessmentRow } from './components/AssessmentRow';
import { DraftRow } from './components/DraftRow';
import {
  type AssessmentKind,
  type RiskAssessment,
  riskAssessmentCollection,
} from './risk-assessment.schema';
import { useAssessments } from './risk.store';
import { riskStrings } from './risk.strings';

type ListItem =
  | { section: 'drafts'; draft: AssessmentDraft }
  | { section: 'saved' | 'archived'; assessment: RiskAssessment };

function getItemKey(item: ListItem): string {
  return item.section === 'drafts' ? `draft-${item.draft.assessmentId}` : item.assessment.id;
}

function useListItems(kind: AssessmentKind): ListItem[] {
  const drafts = useStoredValue(assessmentDraftsValue)[0].filter((draft) => draft.kind === kind);
  const assessments = useAssessments().filter((assessment) => assessment.kind === kind);
  const saved = assessments.filter((assessment) => !assessment.archived);
  const archived = assessments.filter((assessment) => assessment.archived);
  return [
    ...drafts.map((draft): ListItem => ({ section: 'drafts', draft })),
    ...saved.map((assessment): ListItem => ({ section: 'saved', assessment })),
    ...archived.map((assessment): ListItem => ({ section: 'archived', assessment })),
  ];
}

export function AssessmentListScreen({
  route,
  navigation,
}: ScreenProps<'RiskAssessments'>): ReactNode {
  const { kind } = route.params;
  const t = useStrings(riskStrings);
  const { createId } = useDependencies();
  const items = useListItems(kind);

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    const isFirst = items[index - 1]?.section !== item.section;
    return (
      <Stack gap="sm" style={isFirst && index > 0 && { paddingTop: spacing.md }}>
        {isFirst && <SectionHeader size="small" title={t(`section.${item.section}`)} />}
        <ListCardItem isFirst={isFirst} isLast={items[index + 1]?.section !== item.section}>
          {item.section === 'drafts' ? (
            <DraftRow draft={item.draft} />
          ) : (
            <AssessmentRow assessment={item.assessment} />
          )}
        </ListCardItem>
      </Stack>
    );
  }

  return (
    <Screen
      title={t(`kind.${kind}`)}
      body={items.length > 0 ? 'fixed' : 'scroll'}
      header={
        <>
          {kind === 'sora' && <DisclaimerBanner />}
          <UnreadableRecordsNotice collections={[riskAssessmentCollection]} />
        </>
      }
      footer={
        <Button
          icon="plus"
          label={t(`create.${kind}`)}
          onPress={() =>
            navigation.navigate(EDITOR_ROUTE_BY_KIND[kind], { assessmentId: createId() })
          }
        />
      }
    >
      {items.length > 0 ? (
        <ScreenList
          data={items}
          keyExtractor={getItemKey}
          getItemType={(item) => item.section}
          renderItem={renderItem}
        />
      ) : (
        <EmptyState
          icon={ICON_BY_KIND[kind]}
          title={t(`emptyTitle.${kind}`)}
          message={t(`emptyMessage.${kind}`)}
        />
      )}
    </Screen>
  );
}
