import { ActionSheet, Button, Callout, IconButton, Stack, Text } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { DisclaimerBanner } from '../../components/DisclaimerBanner';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { exportStrings } from '../../export/export.strings';
import { useFileExport } from '../../export/useFileExport';
import { commonStrings } from '../../i18n/common.strings';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecord } from '../../storage/useDatabase';
import { usePilotProfile } from '../settings/settings.store';
import { buildAssessmentDocument } from './assessment.document';
import { EDITOR_ROUTE_BY_KIND } from './assessment-kinds';
import { MAX_NAME_LENGTH } from './assessment-name.rules';
import { formatAssessmentDate } from './assessment-provenance';
import { MatrixOverview } from './matrix/MatrixOverview';
import { type RiskAssessment, riskAssessmentCollection } from './risk-assessment.schema';
import { useAssessmentDraft, useReferencingFlightCount } from './risk.store';
import { riskStrings } from './risk.strings';
import { evaluateSora } from './sora/sora.rules';
import { SoraOverview } from './sora/SoraOverview';
import { useAssessmentActions } from './useAssessmentActions';

function AssessmentHeading({ assessment }: { assessment: RiskAssessment }): ReactNode {
  const t = useStrings(riskStrings);
  const flightCount = useReferencingFlightCount(assessment.id);
  const captionParts = [formatAssessmentDate(assessment, useFormatter())];
  if (flightCount > 0) captionParts.push(t('usedByFlights', { count: flightCount }));
  if (assessment.archived) captionParts.push(t('archivedBadge'));
  return (
    <Stack gap="xxs">
      <Text role="heading" variant="heading">
        {assessment.name}
      </Text>
      <Text variant="caption" color="tertiary">
        {captionParts.join(' · ')}
      </Text>
    </Stack>
  );
}

function AssessmentDetail({ assessment }: { assessment: RiskAssessment }): ReactNode {
  const t = useStrings(riskStrings);
  const tCommon = useStrings(commonStrings);
  const tExport = useStrings(exportStrings);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const pilotProfile = usePilotProfile();
  const fileExport = useFileExport();
  const draft = useAssessmentDraft(assessment.id);
  const { menuActions, isRenaming, submitName, stopRenaming } = useAssessmentActions(assessment);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, kind, name } = assessment;
  const title = t(`kind.${kind}`);

  function openEditor(): void {
    navigation.navigate(EDITOR_ROUTE_BY_KIND[kind], { assessmentId: id });
  }

  function sharePdf(): void {
    fileExport.sharePdf([title, name], () =>
      buildAssessmentDocument(assessment, { formatter, pilotProfile }),
    );
  }

  return (
    <Screen
      title={title}
      actions={
        <>
          <IconButton icon="pencil-outline" label={tCommon('edit')} onPress={openEditor} />
          <IconButton
            icon="dots-horizontal"
            label={tCommon('moreActions')}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
      footer={
        <>
          {kind === 'sora' && <DisclaimerBanner variant="note" />}
          <Button
            icon="export-variant"
            label={tExport('sharePdf')}
            isLoading={fileExport.busyFormat === 'pdf'}
            onPress={sharePdf}
          />
        </>
      }
    >
      <AssessmentHeading assessment={assessment} />
      {draft && (
        <Callout
          tone="brand"
          title={t('unsavedChanges')}
          message={t('unsavedChangesMessage')}
          action={{ label: t('continueEditing'), onPress: openEditor }}
        />
      )}
      {assessment.kind === 'matrix' ? (
        <MatrixOverview key={assessment.updatedAt} hazards={assessment.hazards} />
      ) : (
        <SoraOverview evaluation={evaluateSora(assessment.answers)} />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        title={name}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
      <TextPromptSheet
        isOpen={isRenaming}
        title={tCommon('rename')}
        label={t('name')}
        initialValue={name}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={submitName}
        onClose={stopRenaming}
      />
    </Screen>
  );
}

export function AssessmentDetailScreen({ route }: ScreenProps<'RiskAssessmentDetail'>): ReactNode {
  const t = useStrings(riskStrings);
  const assessment = useRecord(riskAssessmentCollection, route.params.assessmentId);
  return assessment ? (
    <AssessmentDetail assessment={assessment} />
  ) : (
    <MissingRecordScreen title={t('riskAssessment')} />
  );
}
