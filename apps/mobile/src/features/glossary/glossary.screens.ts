import type { GlossaryRoutes } from '../../navigation/glossary.routes';
import type { ScreenTable } from '../../navigation/screen-table';

export const glossaryScreens: ScreenTable<GlossaryRoutes> = {};
