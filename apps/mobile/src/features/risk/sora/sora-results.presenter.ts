import type { Formatter } from '../../../i18n/formatter';
import { createTranslator, type Translate } from '../../../i18n/strings';
import { riskStrings } from '../risk.strings';
import { calculateAdjacentDistanceM } from './containment.rules';
import { DENSITY_LIMITS } from './intrinsic-grc.rules';
import type { SoraEvaluation } from './sora.rules';
import { describeOption } from './sora-answers.presenter';
import { soraQuestionStrings } from './sora-question.strings';
import { soraResultStrings } from './sora-result.strings';

const RESULT_NAMES = [
  'intrinsicGrc',
  'finalGrc',
  'initialArc',
  'residualArc',
  'sail',
  'tmpr',
  'containment',
] as const;

export type ResultName = (typeof RESULT_NAMES)[number];

interface Explanation {
  value: string;
  reason: string;
  /** True if the operation cannot proceed under SORA with this result. */
  isOutOfScope?: boolean;
}

interface ResultDescription extends Explanation {
  name: ResultName;
  label: string;
  /** The section of AMC1 to Article 11 that defines the result. */
  section: string;
}

type ResultContext = SoraEvaluation & {
  formatter: Formatter;
  t: Translate<typeof soraResultStrings>;
};

function explainIntrinsicGrc({ intrinsicGrc, formatter, t }: ResultContext): Explanation | null {
  if (!intrinsicGrc) return null;
  const { grc, basis, column, groundArea } = intrinsicGrc;
  const reason = t(`basis.${basis}`, {
    area: describeOption('groundArea', groundArea, formatter.language).text,
    dimension: column.maxDimensionM,
    speed: column.maxSpeedMs,
  });
  return { value: `GRC ${grc}`, reason };
}

function explainFinalGrc({ finalGrc, outcome, formatter, t }: ResultContext): Explanation | null {
  if (!finalGrc) return null;
  const tQuestion = createTranslator(soraQuestionStrings, formatter.language);
  const { grc, credits, unusedPoints } = finalGrc;
  const creditTexts = credits.map(
    ({ mitigation, points }) => `${tQuestion(`${mitigation}.label`)} −${points}`,
  );
  const sentences = [credits.length > 0 ? `${creditTexts.join(', ')}.` : t('noCredits')];
  if (unusedPoints > 0) sentences.push(t('floor', { grc }));
  return {
    value: `GRC ${grc}`,
    reason: sentences.join(' '),
    isOutOfScope: outcome === 'certified_category',
  };
}

function explainInitialArc({ initialArc, t }: ResultContext): Explanation | null {
  if (!initialArc) return null;
  const { arc, aec } = initialArc;
  return { value: `ARC-${arc}`, reason: `${t(`aec.${aec}`)} (AEC ${aec}).` };
}

function explainResidualArc({ residualArc, t }: ResultContext): Explanation | null {
  if (!residualArc) return null;
  const { arc, reduction } = residualArc;
  const isIrreducible = reduction === 'none' && (arc === 'a' || arc === 'b');
  return {
    value: `ARC-${arc}`,
    reason: isIrreducible ? t(`irreducible.${arc}`) : t(`reduction.${reduction}`),
  };
}

function explainSail(context: ResultContext): Explanation | null {
  const { finalGrc, residualArc, sail, outcome, formatter, t } = context;
  if (finalGrc && outcome === 'certified_category') {
    return {
      value: createTranslator(riskStrings, formatter.language)('outsideSpecificCategory'),
      reason: t('certifiedCategory', { grc: finalGrc.grc }),
      isOutOfScope: true,
    };
  }
  if (!finalGrc || !residualArc || !sail) return null;
  return {
    value: `SAIL ${sail}`,
    reason: t('sailReason', { grc: finalGrc.grc, arc: residualArc.arc }),
  };
}

function explainTmpr({ answers, residualArc, tmpr, t }: ResultContext): Explanation | null {
  if (!answers.flightMode || !residualArc || !tmpr) return null;
  return {
    value: t(`level.${tmpr}`),
    reason: t(`tmpr.${answers.flightMode}`, { arc: residualArc.arc }),
  };
}

export function describeAdjacentArea(maxSpeedMs: number, formatter: Formatter): string {
  const distance = formatter.formatNumber(calculateAdjacentDistanceM(maxSpeedMs) / 1000, 1);
  return createTranslator(soraResultStrings, formatter.language)('adjacentArea', { distance });
}

function explainContainment(context: ResultContext): Explanation | null {
  const { answers, containment, formatter, t } = context;
  if (!containment || answers.maxSpeedMs === null) return null;
  const { level, limits } = containment;
  const value = t(`level.${level}`);
  if (!limits) return { value, reason: t('containmentExempt') };

  const sentences = [describeAdjacentArea(answers.maxSpeedMs, formatter)];
  if (level === 'out_of_scope') {
    sentences.push(t('containmentOutOfScope'));
    return { value, reason: sentences.join(' '), isOutOfScope: true };
  }
  if (limits.density !== 'unlimited') {
    const density = formatter.formatNumber(DENSITY_LIMITS[limits.density]);
    sentences.push(t('densityLimit', { density }));
  }
  sentences.push(t(`assemblyLimit.${limits.assembly}`));
  return { value, reason: sentences.join(' ') };
}

const RESULT_DEFINITIONS = {
  intrinsicGrc: { section: 'S.4.2', explainResult: explainIntrinsicGrc },
  finalGrc: { section: 'S.4.3', explainResult: explainFinalGrc },
  initialArc: { section: 'S.4.4', explainResult: explainInitialArc },
  residualArc: { section: 'S.4.5', explainResult: explainResidualArc },
  tmpr: { section: 'S.4.6', explainResult: explainTmpr },
  sail: { section: 'S.4.7', explainResult: explainSail },
  containment: { section: 'S.4.8', explainResult: explainContainment },
};

/** Returns `null` while `evaluation` has no result for `name`. */
export function describeResult(
  name: ResultName,
  evaluation: SoraEvaluation,
  formatter: Formatter,
): ResultDescription | null {
  const t = createTranslator(soraResultStrings, formatter.language);
  const { section, explainResult } = RESULT_DEFINITIONS[name];
  const explanation = explainResult({ ...evaluation, formatter, t });
  return explanation && { ...explanation, name, section, label: t(name) };
}

export function describeResults(
  evaluation: SoraEvaluation,
  formatter: Formatter,
): ResultDescription[] {
  return RESULT_NAMES.flatMap((name) => describeResult(name, evaluation, formatter) ?? []);
}

/** Explains why the operation cannot proceed under SORA, or returns `null` if it can. */
export function describeScopeFailure(
  evaluation: SoraEvaluation,
  formatter: Formatter,
): { title: string; text: string } | null {
  const sail = describeResult('sail', evaluation, formatter);
  if (sail?.isOutOfScope) return { title: sail.value, text: sail.reason };
  const containment = describeResult('containment', evaluation, formatter);
  if (!containment?.isOutOfScope) return null;
  const title = createTranslator(riskStrings, formatter.language)('containmentOutOfScope');
  return { title, text: containment.reason };
}
