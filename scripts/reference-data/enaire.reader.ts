/** Reads ENAIRE's variant of ED-318, which nests the zone in `UASZone` and has plain-string texts. */
import { z } from 'zod';
import { createVerticalLimit, polygonsSchema } from './geometry.schema';
import type { JsonDocument, PublishedDataset, PublishedZone } from './published-zone';

const AIRFIELD_CATEGORY_PATTERN = /^(Aeródromo|Helipuerto|Superficie|Base militar)/;

/** Higher ceilings include wrong values, such as 4,633 m above ground for most ATZs. */
const MAX_RELIABLE_CEILING_M = 4500;

const textSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

const featureSchema = z.object({
  geometry: polygonsSchema,
  properties: z.object({
    UASZone: z.object({
      identifier: textSchema,
      name: textSchema,
      message: textSchema,
      extendedProperties: textSchema,
    }),
    verticalLayer: z.object({
      lower: z.number().nullish(),
      lowerReference: textSchema,
      upper: z.number().nullish(),
      upperReference: textSchema,
      UOM: textSchema,
    }),
    dataSource: z.object({ updateDateTime: textSchema }).optional(),
  }),
});

type Feature = z.infer<typeof featureSchema>;

function readLimits(
  { UASZone, verticalLayer: layer }: Feature['properties'],
  isAirfield: boolean,
): Pick<PublishedZone, 'floor' | 'ceiling'> {
  let floor = createVerticalLimit(layer.lower, layer.lowerReference, layer.UOM);
  let ceiling = createVerticalLimit(layer.upper, layer.upperReference, layer.UOM);

  // Photography areas are published as 0 to 0, and one corridor as 60 to 18.
  if (floor && ceiling && ceiling.heightM <= floor.heightM) return { floor: null, ceiling: null };
  if (floor?.heightM === 0 && /Nivel inferior: *(FL|[1-9])/.test(UASZone.message)) floor = null;
  if (ceiling && ceiling.heightM > MAX_RELIABLE_CEILING_M) ceiling = null;

  // Labelled AGL, but RD 517/2024 art. 41 measures them from the airfield's reference point.
  if (isAirfield && floor && floor.heightM > 0) floor = { ...floor, reference: 'airfield' };
  if (isAirfield && ceiling) ceiling = { ...ceiling, reference: 'airfield' };
  return { floor, ceiling };
}

/** A name can end in HTML or be "<Null>". A photography area is named only in its message. */
function readName({ name, message }: Feature['properties']['UASZone']): string {
  return name.replace(/<.*/s, '') || (/Nombre: ([^<]+), Hoja:/.exec(message)?.[1] ?? '');
}

/** An airfield's identifier is its ICAO code, if it has one, followed by the floor: "LEMD45". */
function readCode(identifier: string, isAirfield: boolean): string | null {
  const pattern = isAirfield ? /^[A-Z]{4}(\/[A-Z]{4})?/ : /^[A-Z\d-]+$/;
  return pattern.exec(identifier.trim())?.[0] ?? null;
}

function readZone({ geometry, properties }: Feature): PublishedZone {
  const { identifier, extendedProperties: category } = properties.UASZone;
  const isAirfield = AIRFIELD_CATEGORY_PATTERN.test(category);
  // `UASZone.type` is ignored: it is REQ_AUTHORIZATION even for prohibited areas.
  return {
    name: readName(properties.UASZone),
    code: readCode(identifier, isAirfield),
    category,
    polygons: geometry,
    ...readLimits(properties, isAirfield),
  };
}

export function readEnaireZones({ content }: JsonDocument): PublishedDataset {
  const { features } = z.object({ features: z.array(featureSchema) }).parse(content);
  const updateTimes = features.map(({ properties }) => properties.dataSource?.updateDateTime ?? '');
  return { zones: features.map(readZone), dataDate: updateTimes.sort().at(-1)?.slice(0, 10) };
}
