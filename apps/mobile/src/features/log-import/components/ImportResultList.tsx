import { SectionHeader, spacing } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenList } from '../../../components/ScreenList';
import { useStrings } from '../../../i18n/useLocale';
import type { PlannedImport } from '../import-plan.rules';
import { importStrings } from '../import-screen.strings';
import type { RejectedFile } from '../log-reader.service';
import type { LogImportModel } from '../useLogImportScreen';
import { LogSources } from './LogSources';
import { PlannedImportCard } from './PlannedImportCard';
import { RejectedFileCard } from './RejectedFileCard';
import { SavedImportCard } from './SavedImportCard';

type ResultItem = { key: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'planned' | 'saved'; plan: PlannedImport }
  | { kind: 'rejected'; file: RejectedFile }
);

function createPlanItems(kind: 'planned' | 'saved', plans: readonly PlannedImport[]): ResultItem[] {
  return plans.map((plan) => ({ kind, plan, key: plan.candidate.content.id }));
}

function createSection(title: string, items: readonly ResultItem[]): ResultItem[] {
  return items.length > 0 ? [{ kind: 'heading', key: title, title }, ...items] : [];
}

function isTrackMissing({ log }: PlannedImport, plans: readonly PlannedImport[]): boolean {
  return (
    log.format === 'encrypted' &&
    !plans.some((other) => other.action === 'add_track' && other.log.flightId === log.flightId)
  );
}

export function ImportResultList({ model }: { model: LogImportModel }): ReactNode {
  const t = useStrings(importStrings);
  const { plans, savedPlans, rejectedFiles } = model;
  const items = [
    ...createSection(
      t('rejectedTitle'),
      rejectedFiles.map((file) => ({ kind: 'rejected', key: file.id, file })),
    ),
    ...createSection(
      t('reviewTitle'),
      createPlanItems(
        'planned',
        plans.filter(({ action }) => action !== 'duplicate'),
      ),
    ),
    ...createSection(t('savedTitle'), createPlanItems('saved', savedPlans)),
    ...createSection(
      t('duplicateTitle'),
      createPlanItems(
        'planned',
        plans.filter(({ action }) => action === 'duplicate'),
      ),
    ),
  ];

  function renderContent(item: ResultItem): ReactNode {
    if (item.kind === 'heading') return <SectionHeader title={item.title} size="small" />;
    if (item.kind === 'rejected') return <RejectedFileCard file={item.file} />;
    if (item.kind === 'saved') return <SavedImportCard plan={item.plan} />;
    return (
      <PlannedImportCard
        plan={item.plan}
        isTrackMissing={isTrackMissing(item.plan, plans)}
        onChoose={(choice) => model.updateChoice(item.key, choice)}
        onSkip={() => model.removeCandidate(item.key)}
        onAddTrack={model.chooseFiles}
      />
    );
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <View style={styles.item}>{renderContent(item)}</View>}
      ListFooterComponent={rejectedFiles.length > 0 ? <LogSources /> : null}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
