import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  findGlossaryTerm,
  GLOSSARY_TERMS,
} from '../../apps/mobile/src/features/glossary/glossary-terms';
import { calculateAreaDistanceM } from '../../apps/mobile/src/features/zones/area-distance.rules';
import { decodePolygons } from '../../apps/mobile/src/features/zones/geometry-codec';
import { checkZones } from '../../apps/mobile/src/features/zones/zone-check.service';
import { describeWithCorpus, getCorpusPath } from '../../apps/mobile/test/corpus';
import { generateAssets } from './asset-generator';
import { COUNTRY_CODES } from './countries';
import { MANIFEST } from './manifest';
import { extractProvisionLines } from './provision-extractor';
import { PROVISION_LOCATORS } from './provision-locators';
import { listSourceFiles } from './source';

const PROBE_TOLERANCE_M = 60;
const NATIONAL_NOTICE_ID = 'PT00003';

const readCorpusText = (...segments) => readFileSync(getCorpusPath(...segments), 'utf8');

/** Returns the distance of each zone that `probe` expects, by the id that the build gives it. */
function listExpectedDistances(probe) {
  return Object.entries(probe.expected).flatMap(([filePath, entries]) => {
    const source = MANIFEST.zoneSources.find((candidate) => candidate.filePath === filePath);
    return entries
      .filter((entry) => entry.identifier !== NATIONAL_NOTICE_ID)
      .map((entry) => ({
        id: source ? `${source.id}-${entry.feature_index}` : `airfields-${entry.identifier}`,
        distanceM: entry.distance_m,
      }));
  });
}

describeWithCorpus('the published data', () => {
  let contentByFileName;
  let failures;
  let zoneById;

  beforeAll(async () => {
    const options = { inputDirectory: getCorpusPath('reference-data'), download: null };
    ({ contentByFileName, failures } = await generateAssets(MANIFEST, options));
    const zones = COUNTRY_CODES.flatMap((code) => contentByFileName[`zones-${code}.bin`]);
    zoneById = new Map(zones.map((zone) => [zone.id, zone]));
  }, 600_000);

  /** Pairs the rings of each published polygon feature with the zone that was built from it. */
  function listPublishedRings() {
    return MANIFEST.zoneSources.flatMap((source) =>
      JSON.parse(readCorpusText('reference-data', source.filePath)).features.flatMap(
        ({ geometry, properties }, index) => {
          if (geometry.type === 'Point' || properties.identifier === NATIONAL_NOTICE_ID) return [];
          const rings =
            geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
          return { rings, zone: zoneById.get(`${source.id}-${index}`) };
        },
      ),
    );
  }

  it('builds every source', () => {
    expect(failures).toEqual([]);
  });

  it.each(['ES', 'PT'])('covers all six zone types in %s', (countryCode) => {
    const { coverageByCountry } = contentByFileName['zone-index.bin'];

    expect(coverageByCountry[countryCode].boundaryTypes).toHaveLength(6);
  });

  it('matches every probe', async () => {
    const assets = {
      readText: async (name) => JSON.stringify(contentByFileName[path.basename(name)]),
    };
    const { probes } = JSON.parse(readCorpusText('zones', 'probes.json'));
    expect(probes.length).toBeGreaterThan(0);

    for (const probe of probes) {
      const { restrictions } = await checkZones(assets, {
        lat: probe.latitude,
        lon: probe.longitude,
      });
      const distanceById = new Map(restrictions.map(({ zone, distanceM }) => [zone.id, distanceM]));
      // A position that the build merged into its official zone is not a zone of its own.
      const expected = listExpectedDistances(probe).filter(
        ({ id }) => !id.startsWith('airfields-') || zoneById.has(id),
      );

      expect([probe.id, ...[...distanceById.keys()].sort()]).toEqual([
        probe.id,
        ...expected.map(({ id }) => id).sort(),
      ]);
      expect(
        expected.filter(
          ({ id, distanceM }) => Math.abs(distanceById.get(id) - distanceM) > PROBE_TOLERANCE_M,
        ),
      ).toEqual([]);
    }
  });

  it('keeps every ring', () => {
    const changedZones = listPublishedRings().filter(
      ({ rings, zone }) => decodePolygons(zone.geometry).flat().length !== rings.length,
    );

    expect(changedZones.map(({ zone }) => zone.name)).toEqual([]);
  });

  it('keeps every tenth published position within 30 m of its zone', () => {
    const displacedZones = listPublishedRings().filter(({ rings, zone }) =>
      rings.some((ring) =>
        ring.some(
          ([lon, lat], index) =>
            index % 10 === 0 && calculateAreaDistanceM(zone, { lat, lon }, 30) > 30,
        ),
      ),
    );

    expect(displacedZones.map(({ zone }) => zone.name)).toEqual([]);
  });

  it('has a mapping for every published category', () => {
    expect([...zoneById.values()].filter((zone) => zone.kind === 'unclassified')).toEqual([]);
  });

  it('has no markup or contact details in any name', () => {
    const names = [...zoneById.values()].map((zone) => zone.name);

    expect(names.filter((name) => /[<>@]|\d{9}/.test(name))).toEqual([]);
  });

  it('resolves every ruleRef to a glossary term', () => {
    const ruleRefs = new Set([...zoneById.values()].map((zone) => zone.ruleRef));

    expect([...ruleRefs].filter((ruleRef) => !findGlossaryTerm(ruleRef))).toEqual([]);
  });

  it('cites Spanish law only in Spain', () => {
    const countryCodes = COUNTRY_CODES.filter((code) =>
      contentByFileName[`zones-${code}.bin`].some((zone) =>
        findGlossaryTerm(zone.ruleRef).actId.startsWith('BOE'),
      ),
    );

    expect(countryCodes).toEqual(['ES']);
  });

  it('has the original text of 100 terms', () => {
    expect(Object.keys(contentByFileName['rule-texts.bin'])).toHaveLength(100);
  });

  it('extracts the expected number of words for each provision', () => {
    const files = listSourceFiles(MANIFEST);

    for (const { id, actId } of GLOSSARY_TERMS.filter((term) => PROVISION_LOCATORS[term.id])) {
      const [heading, markerPath, expectedWordCount] = PROVISION_LOCATORS[id];
      const markdown = readCorpusText(
        'reference-data',
        files.find((file) => file.id === actId).filePath,
      );
      const words = extractProvisionLines(markdown, heading, markerPath).join(' ').match(/\S+/g);

      expect([id, words.length]).toEqual([id, expectedWordCount]);
    }
  });
});
