import type { ChecklistsRoutes } from '../../navigation/checklists.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { ChecklistEditorScreen } from './ChecklistEditorScreen';
import { ChecklistRecordScreen } from './ChecklistRecordScreen';
import { ChecklistRunScreen } from './ChecklistRunScreen';
import { ChecklistsScreen } from './ChecklistsScreen';

export const checklistsScreens: ScreenTable<ChecklistsRoutes> = {
  Checklists: { component: ChecklistsScreen },
  ChecklistRun: { component: ChecklistRunScreen },
  ChecklistRecord: { component: ChecklistRecordScreen },
  ChecklistEditor: { component: ChecklistEditorScreen },
};
