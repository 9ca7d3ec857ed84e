export type GlossaryRoutes = {
  Glossary: undefined;
  GlossaryTerm: { termId: string };
};
