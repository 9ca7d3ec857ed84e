import type { TermContent } from '../glossary-term';

export const SPAIN_TERMS = {
  'minimum-age-spain': {
    term: { en: 'Minimum age (Spain)', es: 'Edad mínima (España)' },
    actId: 'BOE-A-2024-11377',
    citation: 'RD 517/2024, art. 7',
    definition: {
      en: 'Spain lowers the open-category minimum to 12 for class C0 and unlabelled drones under 250 g in A1, and to 14 for classes C1 to C4 and for home-built or unlabelled drones in A3.',
      es: 'España rebaja el mínimo de la categoría abierta a 12 años para la clase C0 y los drones sin marcado de menos de 250 g en A1, y a 14 para las clases C1 a C4 y los drones de construcción privada o sin marcado en A3.',
    },
  },
  'insurance-spain': {
    term: { en: 'Insurance (Spain)', es: 'Seguro (España)' },
    actId: 'BOE-A-2024-11377',
    citation: 'RD 517/2024, art. 8',
    definition: {
      en: 'From 20 kg you always need insurance. Below 20 kg you need liability cover in subcategory A2 and in the specific and certified categories; A1 and A3 are exempt.',
      es: 'A partir de 20 kg siempre necesitas seguro. Por debajo de 20 kg necesitas cubrir la responsabilidad civil en la subcategoría A2 y en las categorías específica y certificada; A1 y A3 están exentas.',
    },
  },
  'military-and-state-security-zones-spain': {
    term: {
      en: 'Military and State security zones (Spain)',
      es: 'Zonas militares y de seguridad del Estado',
    },
    actId: 'BOE-A-2024-11377',
    citation: 'RD 517/2024, art. 38',
    definition: {
      en: 'To fly over military, defence or State security sites and their security areas, you need express permission beforehand from whoever is responsible for the site.',
      es: 'Para volar sobre instalaciones militares, de defensa o de seguridad del Estado y sus zonas de seguridad necesitas el permiso previo y expreso de su responsable.',
    },
  },
  'essential-infrastructure-spain': {
    term: {
      en: 'Essential infrastructure (Spain)',
      es: 'Infraestructuras de servicios esenciales',
    },
    actId: 'BOE-A-2024-11377',
    citation: 'RD 517/2024, art. 39',
    definition: {
      en: 'You need the owner’s or manager’s prior permission within 25 m of roads, railways, power lines and other linear infrastructure, or 10 m of sites such as power plants and hospitals, up to 50 m above them.',
      es: 'Necesitas permiso previo del titular o gestor a menos de 25 m de carreteras, vías de tren, tendidos y otras infraestructuras lineales, o a menos de 10 m de instalaciones como centrales y hospitales, hasta 50 m por encima de ellas.',
    },
  },
  'urban-environment-spain': {
    term: { en: 'Urban environment (Spain)', es: 'Entorno urbano' },
    aliases: ['city', 'ciudad'],
    actId: 'BOE-A-2024-11377',
    citation: 'RD 517/2024, art. 40',
    definition: {
      en: 'Operators who must register tell the Ministry of the Interior 5 calendar days before flying in a built-up area. In the open category you may not fly over buildings or their yards without consent: keep 5 m away with a C1 from 250 g, and 30 m with a C2 (5 m in low-speed mode).',
      es: 'Los operadores obligados a registrarse avisan al Ministerio del Interior 5 días naturales antes de volar en zona urbana. En categoría abierta no puedes sobrevolar edificios ni sus patios sin consentimiento: guarda 5 m con un C1 desde 250 g y 30 m con un C2 (5 m a baja velocidad).',
    },
  },
  'public-or-military-aerodrome-zone-spain': {
    term: {
      en: 'Public or military aerodrome zone (Spain)',
      es: 'Entorno de aeródromo público o militar',
    },
    aliases: ['airport', 'aeropuerto'],
    actId: 'BOE-A-2024-11377',
    citation: 'RD 517/2024, art. 41.1.a)',
    definition: {
      en: 'You may not fly in this zone without coordinating first. From the ground it reaches 6 km past each runway end and 5 km to each side. From 45 to 900 m above the aerodrome it grows to 10 km and 7.5 km.',
      es: 'No puedes volar en esta zona sin coordinarte antes. Desde el suelo abarca 6 km desde cada extremo de pista y 5 km a cada lado. Entre 45 y 900 m sobre el aeródromo crece hasta 10 km y 7,5 km.',
    },
  },
  'public-or-military-heliport-zone-spain': {
    term: {
      en: 'Public or military heliport zone (Spain)',
      es: 'Entorno de helipuerto público o militar',
    },
    aliases: ['FATO'],
    actId: 'BOE-A-2024-11377',
    citation: 'RD 517/2024, art. 41.1.b)',
    definition: {
      en: 'You may not fly in this zone without coordinating first. From the ground it reaches 2.5 km past each end and side of the landing area. From 90 to 900 m above the heliport it grows to 3.3 km.',
      es: 'No puedes volar en esta zona sin coordinarte antes. Desde el suelo abarca 2,5 km desde cada extremo y cada lado del área de aterrizaje. Entre 90 y 900 m sobre el helipuerto crece hasta 3,3 km.',
    },
  },
  'restricted-use-aerodrome-zone-spain': {
    term: {
      en: 'Restricted-use aerodrome zone (Spain)',
      es: 'Entorno de aeródromo de uso restringido',
    },
    actId: 'BOE-A-2024-11377',
    citation: 'RD 517/2024, art. 41.1.c)',
    definition: {
      en: 'You may not fly in this zone without coordinating first. From the ground it reaches 3 km past each runway end and 3 km to each side. From 45 to 900 m above the aerodrome it grows to 5 km and 4.5 km. Public and military aerodromes have larger zones.',
      es: 'No puedes volar en esta zona sin coordinarte antes. Desde el suelo abarca 3 km desde cada extremo de pista y 3 km a cada lado. Entre 45 y 900 m sobre el aeródromo crece hasta 5 km y 4,5 km. Los aeródromos públicos y militares tienen zonas mayores.',
    },
  },
  'restricted-use-heliport-zone-spain': {
    term: {
      en: 'Restricted-use heliport zone (Spain)',
      es: 'Entorno de helipuerto de uso restringido',
    },
    aliases: ['FATO'],
    actId: 'BOE-A-2024-11377',
    citation: 'RD 517/2024, art. 41.1.d)',
    definition: {
      en: 'You may not fly in this zone without coordinating first. From the ground it is a circle of 2.5 km around the landing area. From 90 to 450 m above the heliport it grows to 3.3 km. Public and military heliports have larger zones.',
      es: 'No puedes volar en esta zona sin coordinarte antes. Desde el suelo es un círculo de 2,5 km en torno al área de aterrizaje. Entre 90 y 450 m sobre el helipuerto crece hasta 3,3 km. Los helipuertos públicos y militares tienen zonas mayores.',
    },
  },
  'controlled-airspace-and-fiz-spain': {
    term: { en: 'Controlled airspace and FIZ (Spain)', es: 'Espacio aéreo controlado y FIZ' },
    actId: 'BOE-A-2024-11377',
    citation: 'RD 517/2024, art. 42.2',
    definition: {
      en: 'In controlled airspace and flight information zones you may fly in sight up to 60 m without coordination, if you are outside every aerodrome and heliport zone. Any other flight must be coordinated with air traffic services.',
      es: 'En espacio aéreo controlado y zonas de información de vuelo puedes volar a la vista hasta 60 m sin coordinación, si estás fuera de toda zona de aeródromo o helipuerto. Cualquier otro vuelo debe coordinarse con los servicios de tránsito aéreo.',
    },
  },
  'coordination-spain': {
    term: { en: 'Coordination (Spain)', es: 'Coordinación con gestores y proveedores ATS' },
    actId: 'BOE-A-2024-11377',
    citation: 'RD 517/2024, art. 43.1',
    definition: {
      en: 'Where a zone requires coordination, you may fly only once every aerodrome, heliport and air traffic service concerned has expressly agreed. No answer is not a yes.',
      es: 'Si una zona exige coordinación, solo puedes volar cuando todos los aeródromos, helipuertos y proveedores de tránsito aéreo afectados hayan aceptado expresamente. La falta de respuesta no es un sí.',
    },
  },
  'national-park-overflight-spain': {
    term: { en: 'National park overflight (Spain)', es: 'Sobrevuelo de parques nacionales' },
    actId: 'BOE-A-2014-12588',
    citation: 'Ley 30/2014, art. 7.3.e)',
    definition: {
      en: 'You may not fly over a national park below 3,000 m above the terrain without express authorisation, except in force majeure. Some parks have their own limit, always far above drone heights.',
      es: 'No puedes sobrevolar un parque nacional a menos de 3.000 m sobre el terreno sin autorización expresa, salvo por fuerza mayor. Algunos parques tienen su propio límite, siempre muy por encima de la altura de un dron.',
    },
  },
  'environmental-restricted-zone-spain': {
    term: {
      en: 'Environmental restricted zone (Spain)',
      es: 'Zona restringida de protección medioambiental',
    },
    actId: 'BOE-A-2018-15406',
    citation: 'RD 1180/2018, art. 19.2',
    definition: {
      en: 'In protected sites with restricted airspace, you may not fly so low that you disturb the site, over nesting or gathering birds, or for tourism without the manager’s authorisation. National parks have their own law.',
      es: 'En los espacios protegidos con espacio aéreo restringido no puedes volar tan bajo que alteres el lugar, ni sobre aves nidificantes o concentradas, ni con fines turísticos sin autorización del gestor. Los parques nacionales tienen su propia ley.',
    },
  },
  'natura-2000-spain': {
    term: { en: 'Natura 2000 (Spain)', es: 'Red Natura 2000' },
    aliases: ['ZEC', 'ZEPA', 'LIC'],
    actId: 'BOE-A-2007-21490',
    citation: 'Ley 42/2007, art. 46.2',
    definition: {
      en: 'The authorities must prevent damage to habitats and significant disturbance of species in Natura 2000 sites. There is no general drone ban, but each site’s management plan can limit flights.',
      es: 'Las administraciones deben evitar el deterioro de los hábitats y las alteraciones apreciables a las especies en los espacios Natura 2000. No hay una prohibición general de drones, pero el plan de gestión de cada espacio puede limitar los vuelos.',
    },
  },
} satisfies Record<string, TermContent>;
