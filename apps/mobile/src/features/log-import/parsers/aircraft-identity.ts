import type { LogAircraft } from './parsed-log';

/** DJI's product type codes for aircraft. Gimbals and standalone flight controllers are omitted. */
const MODEL_BY_PRODUCT_TYPE: Record<number, string> = {
  1: 'Inspire 1',
  2: 'Phantom 3 Standard',
  3: 'Phantom 3 Advanced',
  4: 'Phantom 3 Professional',
  6: 'Matrice 100',
  7: 'Phantom 4',
  9: 'Inspire 1 Pro',
  11: 'Matrice 600',
  12: 'Phantom 3 4K',
  13: 'Mavic Pro',
  15: 'Inspire 1 RAW',
  17: 'Inspire 2',
  21: 'Mavic',
  24: 'Phantom 4 Pro',
  26: 'Spark',
  27: 'Matrice 600 Pro',
  28: 'Phantom 4 Advanced',
  29: 'Phantom 3 SE',
  30: 'AG405',
  31: 'Matrice 200',
  33: 'Matrice 210',
  34: 'Matrice 210 RTK',
  38: 'Mavic Air',
  42: 'Mavic 2',
  44: 'Phantom 4 Pro V2',
  46: 'Phantom 4 RTK',
  57: 'Phantom 4 Multispectral',
  58: 'Mavic 2 Enterprise',
  59: 'Mavic Mini',
  60: 'Matrice 200 V2',
  61: 'Matrice 210 V2',
  62: 'Matrice 210 RTK V2',
  67: 'Mavic Air 2',
  70: 'Matrice 300 RTK',
  73: 'FPV',
  75: 'Air 2S',
  76: 'Mini 2',
  77: 'Mavic 3',
  96: 'Mini SE',
  103: 'Mini 3 Pro',
  111: 'Mavic 3 Pro',
  112: 'Mini 3',
  113: 'Mini 2 SE',
  116: 'Matrice 30',
  118: 'Mavic 3 Enterprise',
  120: 'Air 3',
  121: 'Avata',
  126: 'Mini 4 Pro',
  137: 'Mavic 4 Pro',
  139: 'Mini 5 Pro',
  152: 'Avata 2',
  158: 'Neo 2',
  165: 'Lito X1',
  170: 'Matrice 350 RTK',
  178: 'Matrice 4TD',
  181: 'Matrice 400',
  182: 'Neo',
  183: 'Flip',
  185: 'Air 3S',
};

const MIN_SERIAL_LENGTH = 6;
const MAX_TEXT_LENGTH = 40;
const UNPRINTABLE_PATTERN = /[^ -~\u00a0-\ufffc]/g;

/** Returns upper-case letters and digits, or `null` for an empty or placeholder serial number. */
export function normalizeSerial(text: string): string | null {
  const serial = text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, MAX_TEXT_LENGTH);
  return serial.length >= MIN_SERIAL_LENGTH && /[1-9]/.test(serial) ? serial : null;
}

export function identifyAircraft(productType: number, name: string, serial: string): LogAircraft {
  return {
    model: MODEL_BY_PRODUCT_TYPE[productType] ?? null,
    name: name.replace(UNPRINTABLE_PATTERN, '').trim().slice(0, MAX_TEXT_LENGTH) || null,
    serial: normalizeSerial(serial),
  };
}
