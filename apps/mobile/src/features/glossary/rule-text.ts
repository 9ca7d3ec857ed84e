export interface RuleParagraph {
  /** The list nesting level; 0 for a plain paragraph. */
  depth: number;
  text: string;
}

/** A provision as the reference data build extracted it from the consolidated act. */
export interface RuleText {
  paragraphs: RuleParagraph[];
  /** YYYY-MM-DD of the consolidated version. */
  versionDate: string;
}

/** Has no entry for the terms of an act that was unavailable to the build. */
export type RuleTextByTermId = Record<string, RuleText>;

export const RULE_TEXTS_FILE_NAME = 'rule-texts.bin';
