import {
  RULE_TEXTS_FILE_NAME,
  type RuleTextByTermId,
} from '../../apps/mobile/src/features/glossary/rule-text';
import type { ReferenceSource } from '../../apps/mobile/src/features/zones/zone-index';
import { parseRuleTexts } from './rule-texts';
import { listSourceFiles, type Manifest, type SourceCredit } from './source';
import { createSourceLoader, type InputOptions, type SourceFailure } from './source-loader';
import { extractTowns } from './towns';
import { createZoneAssets } from './zone-assets';
import { parseZoneDataset, type ZoneDataset } from './zone-dataset';

interface GeneratedAssets {
  /** Has the same keys whichever sources are available. */
  contentByFileName: Record<string, unknown>;
  failures: SourceFailure[];
}

function describeSource(credit: SourceCredit, isIncluded: boolean): ReferenceSource {
  const { id, title, publisher, licence, attribution, websiteUrl, dataDate } = credit;
  return { id, title, publisher, licence, attribution, websiteUrl, dataDate, isIncluded };
}

export async function generateAssets(
  manifest: Manifest,
  options: InputOptions,
): Promise<GeneratedAssets> {
  const { parseFile, failures } = await createSourceLoader(listSourceFiles(manifest), options);
  const sources: ReferenceSource[] = [];

  const datasets: ZoneDataset[] = [];
  for (const source of manifest.zoneSources) {
    const dataset = await parseFile(source, (bytes) => parseZoneDataset(bytes, source));
    if (dataset) datasets.push(dataset);
    sources.push(describeSource(dataset?.source ?? source, dataset !== null));
  }

  const ruleTexts: RuleTextByTermId = {};
  for (const source of manifest.legalSources) {
    const textsByAct = await Promise.all(
      source.acts.map((act) => parseFile(act, (bytes) => parseRuleTexts(bytes, act.id))),
    );
    Object.assign(ruleTexts, ...textsByAct);
    sources.push(describeSource(source, !textsByAct.includes(null)));
  }

  for (const source of Object.values(manifest.packageSources))
    sources.push(describeSource(source, true));

  const contentByFileName = {
    'towns.bin': extractTowns(),
    [RULE_TEXTS_FILE_NAME]: ruleTexts,
    ...(await createZoneAssets(manifest, datasets, sources)),
  };
  return { contentByFileName, failures };
}
