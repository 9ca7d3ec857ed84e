import { useState } from 'react';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useSaveAction } from '../../components/useSaveAction';
import { useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDependencies } from '../../platform/useDependencies';
import { useDatabase } from '../../storage/useDatabase';
import { type ImportChoice, isReadyToSave, type PlannedImport } from './import-plan.rules';
import { importStrings } from './import-screen.strings';
import type { LogCandidate } from './log-candidate.rules';
import { saveImport } from './log-import.service';
import type { ReadProgress, RejectedFile } from './log-reader.service';
import { useImportPlans } from './useImportPlans';
import { useLogFileReader } from './useLogFileReader';

const NO_CANDIDATES: readonly LogCandidate[] = [];

export interface LogImportModel {
  /** `empty`: every chosen file was rejected or is a duplicate. */
  status: 'idle' | 'reading' | 'reviewing' | 'saved' | 'empty';
  progress: ReadProgress | null;
  plans: readonly PlannedImport[];
  savedPlans: readonly PlannedImport[];
  rejectedFiles: readonly RejectedFile[];
  readyCount: number;
  pendingCount: number;
  isSaving: boolean;
  chooseFiles: () => void;
  cancelReading: () => void;
  updateChoice: (logId: string, choice: ImportChoice) => void;
  removeCandidate: (logId: string) => void;
  saveReadyFiles: () => void;
  closeScreen: () => void;
}

export function useLogImportScreen(defaultFlightId: string | undefined): LogImportModel {
  const t = useStrings(importStrings);
  const navigation = useAppNavigation();
  const database = useDatabase();
  const { files } = useDependencies();
  const save = useSaveAction();
  const { progress, pickAndReadFiles, cancelReading } = useLogFileReader();

  const [candidates, setCandidates] = useState(NO_CANDIDATES);
  const [choiceByLogId, setChoiceByLogId] = useState<Record<string, ImportChoice>>({});
  const [rejectedFiles, setRejectedFiles] = useState<readonly RejectedFile[]>([]);
  const [savedPlans, setSavedPlans] = useState<readonly PlannedImport[]>([]);
  // Each write changes the logbook. Freezing the plans during a save avoids replanning per file.
  const [frozenPlans, setFrozenPlans] = useState<readonly PlannedImport[] | null>(null);
  const livePlans = useImportPlans(
    frozenPlans ? NO_CANDIDATES : candidates,
    choiceByLogId,
    defaultFlightId,
  );
  const plans = frozenPlans ?? livePlans;

  const readyPlans = plans.filter(isReadyToSave);
  const pendingCount = plans.filter(({ pendingInput }) => pendingInput !== null).length;
  const hasUnsavedFiles = readyPlans.length + pendingCount > 0;
  const fileCount = plans.length + savedPlans.length + rejectedFiles.length;
  const leaveScreen = useDiscardGuard(hasUnsavedFiles);

  function getStatus(): LogImportModel['status'] {
    if (progress) return 'reading';
    if (hasUnsavedFiles) return 'reviewing';
    if (savedPlans.length > 0) return 'saved';
    return fileCount > 0 ? 'empty' : 'idle';
  }

  async function chooseFiles(): Promise<void> {
    const result = await pickAndReadFiles();
    if (!result) return;
    setCandidates((previous) => [...(hasUnsavedFiles ? previous : []), ...result.candidates]);
    setRejectedFiles((previous) => [...result.rejectedFiles, ...(hasUnsavedFiles ? previous : [])]);
  }

  function removeCandidate(logId: string): void {
    setCandidates((previous) => previous.filter(({ content }) => content.id !== logId));
  }

  async function writeReadyPlans(): Promise<void> {
    for (const plan of readyPlans) {
      await saveImport(database, files, plan);
      removeCandidate(plan.candidate.content.id);
      setSavedPlans((previous) => [...previous, plan]);
      setFrozenPlans((previous) => previous && previous.filter((other) => other !== plan));
    }
  }

  async function saveReadyFiles(): Promise<void> {
    setFrozenPlans(plans);
    const isSaved = await save(writeReadyPlans, {
      successMessage: t('saved', { count: readyPlans.length }),
    });
    setFrozenPlans(null);
    const onlyPlan = fileCount === 1 ? readyPlans[0] : undefined;
    if (isSaved && onlyPlan)
      leaveScreen(() => navigation.popTo('Replay', { logImportId: onlyPlan.log.id }));
  }

  return {
    status: getStatus(),
    progress,
    plans,
    savedPlans,
    rejectedFiles,
    readyCount: readyPlans.length,
    pendingCount,
    isSaving: frozenPlans !== null,
    chooseFiles,
    cancelReading,
    updateChoice: (logId, choice) =>
      setChoiceByLogId((previous) => ({ ...previous, [logId]: { ...previous[logId], ...choice } })),
    removeCandidate,
    saveReadyFiles,
    closeScreen: () => leaveScreen(),
  };
}
