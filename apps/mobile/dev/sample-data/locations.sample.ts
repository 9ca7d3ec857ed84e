import { savedSiteCollection } from '../../src/features/locations/saved-site.schema';
import type { SampleContext } from './sample-context';

const SAMPLE_SITES = [
  { id: 'sample-site-olive-grove', name: 'Olive grove, Chinchón', lat: 40.1262, lon: -3.4378 },
  { id: 'sample-site-castle', name: 'Castle, Manzanares', lat: 40.7272, lon: -3.8622 },
  { id: 'sample-site-reservoir', name: 'Reservoir, El Atazar', lat: 40.9128, lon: -3.4733 },
];

export function loadLocationsSample({ database }: SampleContext): void {
  for (const site of SAMPLE_SITES) database.getCollection(savedSiteCollection).save(site);
}

export function loadLongSiteNameSample({ database }: SampleContext): void {
  database.getCollection(savedSiteCollection).save({
    id: 'sample-site-long-name',
    name: 'Photovoltaic plant between Cobeña and Paracuellos de Jarama, north service entrance',
    lat: 40.5712,
    lon: -3.531,
  });
}
