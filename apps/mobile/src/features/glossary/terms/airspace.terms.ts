import type { TermContent } from '../glossary-term';

export const AIRSPACE_TERMS = {
  'uas-geographical-zone': {
    term: { en: 'UAS geographical zone', es: 'Zona geográfica de UAS' },
    aliases: ['geozone', 'geozona', 'ZGUAS'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(4)',
    definition: {
      en: 'A piece of airspace where the authority eases, limits or bans drone flights, for safety, privacy, security or environmental reasons.',
      es: 'Una parte del espacio aéreo donde la autoridad facilita, limita o prohíbe los vuelos de drones por motivos de seguridad, privacidad, protección o medio ambiente.',
    },
  },
  'conditions-in-geographical-zones': {
    term: { en: 'Conditions in geographical zones', es: 'Condiciones en las zonas geográficas' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 15(1)',
    definition: {
      en: 'Each country sets the rules of its own zones. It can ban flights, attach conditions, require prior authorisation, or admit only certain classes of drone or equipment. EU law sets no distances, so check the national map.',
      es: 'Cada país fija las normas de sus zonas. Puede prohibir vuelos, poner condiciones, exigir autorización previa o admitir solo ciertas clases de dron o equipos. La normativa de la UE no fija distancias, así que consulta el mapa nacional.',
    },
  },
  aerodrome: {
    term: { en: 'Aerodrome', es: 'Aeródromo' },
    aliases: ['airport', 'airfield', 'heliport', 'aeropuerto', 'helipuerto'],
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(6)',
    definition: {
      en: 'An area on land, on water or on a structure that is meant for aircraft to land, take off and move around. Airports, airfields and heliports are all aerodromes.',
      es: 'Un área en tierra, en el agua o sobre una estructura destinada a que las aeronaves aterricen, despeguen y se desplacen. Aeropuertos, campos de vuelo y helipuertos son aeródromos.',
    },
  },
  'aerodrome-traffic-zone-atz': {
    term: { en: 'Aerodrome traffic zone (ATZ)', es: 'Zona de tránsito de aeródromo (ATZ)' },
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(11)',
    definition: {
      en: 'Airspace around an aerodrome that protects the aircraft using it.',
      es: 'Espacio aéreo en torno a un aeródromo que protege a las aeronaves que lo usan.',
    },
  },
  'aeronautical-information-publication-aip': {
    term: {
      en: 'Aeronautical Information Publication (AIP)',
      es: 'Publicación de información aeronáutica (AIP)',
    },
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(13)',
    definition: {
      en: 'A country’s official manual of long-lasting aviation information, such as its airspace and aerodromes.',
      es: 'El manual oficial de un país con la información aeronáutica de carácter duradero, como su espacio aéreo y sus aeródromos.',
    },
  },
  altitude: {
    term: { en: 'Altitude', es: 'Altitud' },
    aliases: ['MSL', 'AMSL'],
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(39)',
    definition: {
      en: 'Vertical distance above mean sea level. At 60 m over a field that lies at 600 m, your altitude is 660 m.',
      es: 'Distancia vertical sobre el nivel medio del mar. A 60 m sobre un campo situado a 600 m, tu altitud es de 660 m.',
    },
  },
  height: {
    term: { en: 'Height', es: 'Altura' },
    aliases: ['AGL'],
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(84)',
    definition: {
      en: 'Vertical distance above a stated reference, such as the ground or an aerodrome’s reference point.',
      es: 'Distancia vertical sobre una referencia indicada, como el suelo o el punto de referencia de un aeródromo.',
    },
  },
  'control-area-cta': {
    term: { en: 'Control area (CTA)', es: 'Área de control (CTA)' },
    aliases: ['TMA'],
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(56)',
    definition: {
      en: 'Controlled airspace that starts at a stated level above the ground rather than at the surface.',
      es: 'Espacio aéreo controlado que empieza a un nivel determinado sobre el terreno, no en la superficie.',
    },
  },
  'controlled-airspace': {
    term: { en: 'Controlled airspace', es: 'Espacio aéreo controlado' },
    aliases: ['ATC'],
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(58)',
    definition: {
      en: 'Airspace in which air traffic control provides its service, according to the class of that airspace.',
      es: 'Espacio aéreo en el que se presta servicio de control de tránsito aéreo, según la clase de ese espacio.',
    },
  },
  'control-zone-ctr': {
    term: { en: 'Control zone (CTR)', es: 'Zona de control (CTR)' },
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(61)',
    definition: {
      en: 'Controlled airspace that reaches from the ground up to a stated limit, usually around an airport.',
      es: 'Espacio aéreo controlado que va desde el suelo hasta un límite determinado, normalmente en torno a un aeropuerto.',
    },
  },
  'danger-area': {
    term: { en: 'Danger area', es: 'Zona peligrosa' },
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(65)',
    definition: {
      en: 'Airspace where activities that endanger aircraft may take place at stated times.',
      es: 'Espacio aéreo donde, en determinados momentos, puede haber actividades peligrosas para las aeronaves.',
    },
  },
  notam: {
    term: { en: 'NOTAM', es: 'NOTAM' },
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(97a)',
    definition: {
      en: 'A time-critical notice to pilots about a new or changed facility, service, procedure or hazard. Temporary flight restrictions are often announced this way; Hoverbook doesn’t check them.',
      es: 'Un aviso urgente a los pilotos sobre instalaciones, servicios, procedimientos o peligros nuevos o modificados. Las restricciones temporales suelen anunciarse así; Hoverbook no las comprueba.',
    },
  },
  'prohibited-area': {
    term: { en: 'Prohibited area', es: 'Zona prohibida' },
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(103)',
    definition: {
      en: 'Airspace over a country’s land or territorial waters where aircraft may not fly.',
      es: 'Espacio aéreo sobre el territorio o las aguas territoriales de un país donde las aeronaves no pueden volar.',
    },
  },
  'restricted-area': {
    term: { en: 'Restricted area', es: 'Zona restringida' },
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(111)',
    definition: {
      en: 'Airspace over a country’s land or territorial waters where aircraft may fly only under the conditions published for it.',
      es: 'Espacio aéreo sobre el territorio o las aguas territoriales de un país donde solo se puede volar con las condiciones publicadas para él.',
    },
  },
  'transponder-mandatory-zone-tmz': {
    term: { en: 'Transponder mandatory zone (TMZ)', es: 'Zona obligatoria de transpondedor (TMZ)' },
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(136)',
    definition: {
      en: 'Airspace where aircraft must carry and use a transponder that reports their pressure altitude.',
      es: 'Espacio aéreo donde las aeronaves deben llevar y usar un transpondedor que notifique su altitud de presión.',
    },
  },
  visibility: {
    term: { en: 'Visibility', es: 'Visibilidad' },
    actId: '32012R0923',
    citation: 'Reg. (EU) 923/2012, Article 2(141)',
    definition: {
      en: 'How far away you can recognise a dark object against a bright background, or a strong light against a dark one, whichever is farther.',
      es: 'La distancia a la que reconoces un objeto oscuro sobre un fondo claro, o una luz intensa sobre un fondo oscuro; cuenta la mayor de las dos.',
    },
  },
  'u-space-airspace': {
    term: { en: 'U-space airspace', es: 'Espacio aéreo U-space' },
    aliases: ['UTM'],
    actId: '32021R0664',
    citation: 'Reg. (EU) 2021/664, Article 2(1)',
    definition: {
      en: 'A zone in which drones may fly only with the support of U-space services, the digital traffic services for drones.',
      es: 'Una zona en la que los drones solo pueden volar con el apoyo de servicios U-space, los servicios digitales de tránsito para drones.',
    },
  },
  'special-protection-area-for-birds': {
    term: {
      en: 'Special protection area for birds',
      es: 'Zona de especial protección para las aves (ZEPA)',
    },
    aliases: ['SPA', 'ZPE'],
    actId: '32009L0147',
    citation: 'Directive 2009/147/EC, Article 4(1)',
    definition: {
      en: 'A site that a member state protects as habitat for endangered, vulnerable or rare birds. The directive binds the state; the site’s own rules say whether you may fly.',
      es: 'Un espacio que un Estado miembro protege como hábitat de aves amenazadas, vulnerables o raras. La directiva obliga al Estado; las normas del propio espacio dicen si puedes volar.',
    },
  },
} satisfies Record<string, TermContent>;
