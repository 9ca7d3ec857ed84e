import type {
  Block,
  Figure,
  FiguresBlock,
  GridBlock,
  PdfDocument,
  StyledCell,
  TableBlock,
} from '../../../export/document';
import type { Language } from '../../../i18n/language';
import { UNKNOWN_VALUE } from '../../../i18n/quantity-formatter';
import { createTranslator } from '../../../i18n/strings';
import { buildProvenanceBlock, type DocumentContext } from '../assessment-provenance';
import type { MatrixAssessment } from '../risk-assessment.schema';
import { riskStrings } from '../risk.strings';
import { type Hazard, RISK_LEVELS, type RiskRating } from './hazard.schema';
import type { MatrixTranslator } from './matrix.presenter';
import {
  calculateRiskScore,
  findHighestBand,
  getRating,
  getRiskBand,
  isSameRating,
  LIKELIHOOD_ROWS,
  RISK_BANDS,
  RISK_STAGES,
  type RiskStage,
  TONE_BY_BAND,
} from './matrix.rules';
import { matrixStrings } from './matrix.strings';

function buildHighestRiskFigure(hazards: Hazard[], stage: RiskStage, t: MatrixTranslator): Figure {
  const band = findHighestBand(hazards, stage);
  const label = t(`highestRisk.${stage}`);
  if (!band) return { label, value: UNKNOWN_VALUE };
  return { label, value: t(`band.${band}`), tone: TONE_BY_BAND[band] };
}

function buildFigures(hazards: Hazard[], t: MatrixTranslator): FiguresBlock {
  return {
    type: 'figures',
    figures: [
      { label: t('hazards'), value: String(hazards.length) },
      ...RISK_STAGES.map((stage) => buildHighestRiskFigure(hazards, stage, t)),
    ],
  };
}

function listHazardNumbers(hazards: Hazard[], rating: RiskRating): string[] {
  return hazards.flatMap((hazard, index) =>
    isSameRating(getRating(hazard, 'residual'), rating) ? [`#${index + 1}`] : [],
  );
}

function buildResidualGrid(hazards: Hazard[], t: MatrixTranslator): GridBlock {
  return {
    type: 'grid',
    columnTitles: RISK_LEVELS.map((severity) => `${severity} ${t(`severity.${severity}`)}`),
    rows: LIKELIHOOD_ROWS.map((likelihood) => ({
      title: `${likelihood} ${t(`likelihood.${likelihood}`)}`,
      cells: RISK_LEVELS.map((severity) => {
        const rating = { likelihood, severity };
        const band = getRiskBand(rating);
        return {
          text: `${t(`band.${band}`)} ${calculateRiskScore(rating)}`,
          tone: TONE_BY_BAND[band],
          marker: listHazardNumbers(hazards, rating).join(' '),
        };
      }),
    })),
  };
}

function buildRatingCell(rating: RiskRating, t: MatrixTranslator): StyledCell {
  const band = getRiskBand(rating);
  return {
    text: t(`band.${band}`),
    tone: TONE_BY_BAND[band],
    caption: `${rating.likelihood} × ${rating.severity} = ${calculateRiskScore(rating)}`,
  };
}

function buildHazardTable(hazards: Hazard[], t: MatrixTranslator): TableBlock {
  return {
    type: 'table',
    columns: [
      { title: '#', weight: 1 },
      { title: t('hazardAndMitigation'), weight: 10 },
      ...RISK_STAGES.map((stage) => ({ title: t(`shortStage.${stage}`), weight: 3 })),
    ],
    rows: hazards.map((hazard, index) => ({
      cells: [
        String(index + 1),
        { text: hazard.text, isBold: true, caption: hazard.mitigation || t('noMitigation') },
        ...RISK_STAGES.map((stage) => buildRatingCell(getRating(hazard, stage), t)),
      ],
    })),
  };
}

export function buildMatrixOverviewBlocks(hazards: Hazard[], language: Language): Block[] {
  const t = createTranslator(matrixStrings, language);
  return [buildFigures(hazards, t), buildHazardTable(hazards, t)];
}

export function buildMatrixDocument(
  assessment: MatrixAssessment,
  context: DocumentContext,
): PdfDocument {
  const { language } = context.formatter;
  const t = createTranslator(matrixStrings, language);
  const { hazards } = assessment;
  const legend = RISK_BANDS.map((band) => `${t(`band.${band}`)}: ${t(`advice.${band}`)}`);

  return {
    title: createTranslator(riskStrings, language)('kind.matrix'),
    subtitle: assessment.name,
    blocks: [
      buildFigures(hazards, t),
      buildProvenanceBlock(assessment, t('method'), context),
      { type: 'heading', text: t('ratingTitle.residual'), caption: t('gridCaption') },
      buildResidualGrid(hazards, t),
      { type: 'paragraph', isCaption: true, text: [...legend, t('methodNote')].join(' ') },
      { type: 'heading', text: t('hazards') },
      buildHazardTable(hazards, t),
    ],
  };
}
