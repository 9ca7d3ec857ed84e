import type { GlossaryRoutes } from '../../navigation/glossary.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { GlossaryScreen } from './GlossaryScreen';
import { GlossaryTermScreen } from './GlossaryTermScreen';

export const glossaryScreens: ScreenTable<GlossaryRoutes> = {
  Glossary: { component: GlossaryScreen },
  GlossaryTerm: { component: GlossaryTermScreen },
};
