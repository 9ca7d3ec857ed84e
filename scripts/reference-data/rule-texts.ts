import { GLOSSARY_TERMS } from '../../apps/mobile/src/features/glossary/glossary-terms';
import type { ActId } from '../../apps/mobile/src/features/glossary/legal-acts';
import type { RuleTextByTermId } from '../../apps/mobile/src/features/glossary/rule-text';
import { extractProvisionLines, readVersionDate, toRuleParagraphs } from './provision-extractor';
import { PROVISION_LOCATORS } from './provision-locators';

/** Returns the provisions of the glossary terms that cite `actId`. Throws if one is not found. */
export function parseRuleTexts(bytes: Uint8Array, actId: ActId): RuleTextByTermId {
  const markdown = new TextDecoder().decode(bytes);
  const versionDate = readVersionDate(markdown);
  const ruleTexts: RuleTextByTermId = {};
  for (const term of GLOSSARY_TERMS) {
    const locator = PROVISION_LOCATORS[term.id];
    if (term.actId !== actId || !locator) continue;
    const [heading, markerPath] = locator;
    const paragraphs = toRuleParagraphs(extractProvisionLines(markdown, heading, markerPath));
    ruleTexts[term.id] = { paragraphs, versionDate };
  }
  return ruleTexts;
}
