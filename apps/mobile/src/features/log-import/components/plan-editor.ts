import type { ImportChoice, PlannedImport } from '../import-plan.rules';

export interface PlanEditorProps {
  plan: PlannedImport;
  /** Merges `choice` into the pilot's earlier choices for the file. */
  onChoose: (choice: ImportChoice) => void;
}
