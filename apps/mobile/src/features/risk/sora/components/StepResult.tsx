import type { ReactNode } from 'react';
import type { SoraEvaluation } from '../sora.rules';
import type { SoraStep } from '../sora-steps.rules';
import { ArcCard } from './ArcCard';
import { FinalGrcCard } from './FinalGrcCard';
import { IntrinsicGrcCard } from './IntrinsicGrcCard';
import { RiskClassTiles } from './RiskClassTiles';
import { SailResult } from './SailResult';
import { ScopeFailureCallout } from './SoraCallouts';

interface StepResultProps {
  step: SoraStep;
  evaluation: SoraEvaluation;
}

/** The class that `step` derives, with its reason. */
export function StepResult({ step, evaluation }: StepResultProps): ReactNode {
  switch (step) {
    case 'intrinsic_grc':
      return <IntrinsicGrcCard evaluation={evaluation} />;
    case 'final_grc':
      return (
        <>
          <ScopeFailureCallout step={step} evaluation={evaluation} />
          <FinalGrcCard evaluation={evaluation} />
        </>
      );
    case 'initial_arc':
      return <ArcCard name="initialArc" evaluation={evaluation} />;
    case 'residual_arc':
      return <ArcCard name="residualArc" evaluation={evaluation} />;
    case 'sail':
      return (
        <>
          <RiskClassTiles evaluation={evaluation} />
          <ScopeFailureCallout step={step} evaluation={evaluation} />
          <SailResult evaluation={evaluation} />
        </>
      );
    default:
      return null;
  }
}
