import type { Block, PdfDocument } from '../../../export/document';
import type { Formatter } from '../../../i18n/formatter';
import { createTranslator } from '../../../i18n/strings';
import { buildProvenanceBlock, type DocumentContext } from '../assessment-provenance';
import type { SoraAssessment } from '../risk-assessment.schema';
import { listSafetyObjectives, TONE_BY_ROBUSTNESS } from './safety-objectives.rules';
import { safetyObjectiveStrings } from './safety-objectives.strings';
import { evaluateSora, type SoraEvaluation } from './sora.rules';
import { describeAnswers } from './sora-answers.presenter';
import { listCautions } from './sora-cautions.rules';
import { soraResultStrings } from './sora-result.strings';
import { describeResults, describeScopeFailure } from './sora-results.presenter';

export function buildSoraOverviewBlocks(evaluation: SoraEvaluation, formatter: Formatter): Block[] {
  const t = createTranslator(soraResultStrings, formatter.language);
  const scopeFailure = describeScopeFailure(evaluation, formatter);
  const classFigures = describeResults(evaluation, formatter)
    .filter(({ name }) => name === 'finalGrc' || name === 'residualArc')
    .map(({ label, value }) => ({ label, value }));
  const sailFigure = {
    label: t('result'),
    value: evaluation.sail ? `SAIL ${evaluation.sail}` : t('noSail'),
    tone: scopeFailure ? 'danger' : 'brand',
  } as const;

  const blocks: Block[] = [{ type: 'figures', figures: [sailFigure, ...classFigures] }];
  if (scopeFailure) blocks.push({ type: 'callout', tone: 'danger', ...scopeFailure });
  blocks.push({
    type: 'callout',
    tone: 'warning',
    title: t('notAuthorisationTitle'),
    text: t('notAuthorisation'),
  });
  return blocks;
}

function buildDerivationBlocks(evaluation: SoraEvaluation, formatter: Formatter): Block[] {
  const t = createTranslator(soraResultStrings, formatter.language);
  return [
    { type: 'heading', text: t('derivation'), caption: t('sectionSource') },
    {
      type: 'table',
      columns: [
        { title: t('step'), weight: 4 },
        { title: t('result'), weight: 3 },
        { title: t('reason'), weight: 9 },
      ],
      rows: describeResults(evaluation, formatter).map(({ label, section, value, reason }) => ({
        cells: [{ text: label, caption: section }, { text: value, isBold: true }, reason],
      })),
    },
  ];
}

function buildCautionBlocks(evaluation: SoraEvaluation, formatter: Formatter): Block[] {
  const t = createTranslator(soraResultStrings, formatter.language);
  const callouts = listCautions('summary', evaluation).map((code): Block => ({
    type: 'callout',
    tone: 'neutral',
    text: t(`caution.${code}`),
  }));
  return callouts.length > 0 ? [{ type: 'heading', text: t('cautions') }, ...callouts] : [];
}

function buildObjectiveBlocks({ sail }: SoraEvaluation, formatter: Formatter): Block[] {
  if (!sail) return [];
  const t = createTranslator(safetyObjectiveStrings, formatter.language);
  const tResult = createTranslator(soraResultStrings, formatter.language);
  return [
    { type: 'heading', text: t('title'), caption: t('subtitle', { sail }) },
    {
      type: 'table',
      columns: [
        { title: 'OSO', weight: 2 },
        { title: t('objective'), weight: 11 },
        { title: t('robustness'), weight: 3 },
      ],
      rows: listSafetyObjectives(sail).map(({ id, robustness }) => ({
        cells: [
          `OSO ${id}`,
          t(`oso.${id}`),
          { text: tResult(`level.${robustness}`), tone: TONE_BY_ROBUSTNESS[robustness] },
        ],
      })),
    },
    { type: 'paragraph', isCaption: true, text: t('robustnessNote') },
  ];
}

function buildAnswerBlocks(evaluation: SoraEvaluation, formatter: Formatter): Block[] {
  const t = createTranslator(soraResultStrings, formatter.language);
  const tables = describeAnswers(evaluation, formatter).map(({ title, rows }): Block => ({
    type: 'table',
    columns: [
      { title, weight: 2 },
      { title: t('answer'), weight: 3 },
    ],
    rows: rows.map(({ label, text, detail }) => ({ cells: [label, { text, caption: detail }] })),
  }));
  return [{ type: 'heading', text: t('answers') }, ...tables];
}

export function buildSoraDocument(
  assessment: SoraAssessment,
  context: DocumentContext,
): PdfDocument {
  const { formatter } = context;
  const t = createTranslator(soraResultStrings, formatter.language);
  const evaluation = evaluateSora(assessment.answers);
  return {
    title: t('documentTitle'),
    subtitle: assessment.name,
    blocks: [
      ...buildSoraOverviewBlocks(evaluation, formatter),
      buildProvenanceBlock(assessment, t('method'), context),
      ...buildDerivationBlocks(evaluation, formatter),
      ...buildCautionBlocks(evaluation, formatter),
      ...buildObjectiveBlocks(evaluation, formatter),
      ...buildAnswerBlocks(evaluation, formatter),
    ],
  };
}
