import type { TermContent } from '../glossary-term';

export const SAFETY_TERMS = {
  'operational-risk-assessment-sora': {
    term: {
      en: 'Operational risk assessment (SORA)',
      es: 'Evaluación del riesgo operacional (SORA)',
    },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 11(1)',
    definition: {
      en: 'The study that supports an application in the specific category. It describes the operation, identifies its ground and air risks, and sets the mitigations and how robust they must be.',
      es: 'El estudio que respalda una solicitud en la categoría específica. Describe la operación, identifica sus riesgos en tierra y en el aire y fija las mitigaciones y la solidez que deben tener.',
    },
  },
  robustness: {
    term: { en: 'Robustness', es: 'Solidez (robustez)' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(5)',
    definition: {
      en: 'How far a mitigation can be relied on. It combines how much safety it adds with how well that gain has been shown.',
      es: 'Hasta qué punto es fiable una mitigación. Combina cuánta seguridad aporta con lo bien demostrada que está esa mejora.',
    },
  },
  'controlled-ground-area': {
    term: { en: 'Controlled ground area', es: 'Zona terrestre controlada' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(21)',
    definition: {
      en: 'The ground under your flight, where the operator can make sure that only people involved in the operation are present.',
      es: 'El terreno bajo tu vuelo, en el que el operador puede garantizar que solo hay personas participantes en la operación.',
    },
  },
  'flight-geography': {
    term: { en: 'Flight geography', es: 'Geografía de vuelo' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(28)',
    definition: {
      en: 'The airspace, and the time, in which you plan to fly while everything goes normally.',
      es: 'El espacio aéreo, y el periodo, en el que planeas volar mientras todo va con normalidad.',
    },
  },
  'contingency-volume': {
    term: { en: 'Contingency volume', es: 'Volumen de contingencia' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(30)',
    definition: {
      en: 'The margin of airspace outside the flight geography. If the drone enters it, you apply your contingency procedures.',
      es: 'El margen de espacio aéreo fuera de la geografía de vuelo. Si el dron entra en él, aplicas tus procedimientos de contingencia.',
    },
  },
  'operational-volume': {
    term: { en: 'Operational volume', es: 'Volumen operacional' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(32)',
    definition: {
      en: 'The flight geography and the contingency volume together.',
      es: 'La geografía de vuelo más el volumen de contingencia.',
    },
  },
  'ground-risk-buffer': {
    term: { en: 'Ground risk buffer', es: 'Margen por riesgo en tierra' },
    aliases: ['GRB'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(33)',
    definition: {
      en: 'A strip of ground around the operational volume that protects other people if the drone leaves that volume.',
      es: 'Una franja de terreno alrededor del volumen operacional que protege a terceros si el dron sale de ese volumen.',
    },
  },
  hazard: {
    term: { en: 'Hazard', es: 'Peligro' },
    actId: '32014R0376',
    citation: 'Reg. (EU) 376/2014, Article 2(10)',
    definition: {
      en: 'A situation or object that could injure or kill someone, cause damage or loss, or stop something from working as it should.',
      es: 'Una situación u objeto que podría causar lesiones o muertes, daños o pérdidas, o impedir que algo funcione como debe.',
    },
  },
  occurrence: {
    term: { en: 'Occurrence', es: 'Suceso' },
    aliases: ['incident', 'accident', 'incidente', 'accidente'],
    actId: '32014R0376',
    citation: 'Reg. (EU) 376/2014, Article 2(7)',
    definition: {
      en: 'Any safety event that endangers an aircraft or a person, or could if left uncorrected. Accidents and serious incidents are occurrences.',
      es: 'Cualquier hecho de seguridad que pone en peligro a una aeronave o a una persona, o que podría hacerlo si no se corrige. Los accidentes y los incidentes graves son sucesos.',
    },
  },
  'reportable-drone-occurrences': {
    term: { en: 'Reportable drone occurrences', es: 'Sucesos con drones que se notifican' },
    actId: '32014R0376',
    citation: 'Reg. (EU) 376/2014, Article 3(2)',
    definition: {
      en: 'For drones that need no certificate or declaration, the EU reporting rules apply only when someone is killed or seriously injured, or a crewed aircraft is involved. For other drones they apply in full.',
      es: 'Para los drones que no necesitan certificado ni declaración, las normas de notificación de la UE solo se aplican si hay muertos o heridos graves o interviene una aeronave tripulada. Para los demás se aplican por completo.',
    },
  },
  'reporting-deadline-72-hours': {
    term: { en: 'Reporting deadline (72 hours)', es: 'Plazo de notificación (72 horas)' },
    actId: '32014R0376',
    citation: 'Reg. (EU) 376/2014, Article 4(7)',
    definition: {
      en: 'If you must report an occurrence, do it within 72 hours of learning about it, unless exceptional circumstances prevent you.',
      es: 'Si tienes que notificar un suceso, hazlo en las 72 horas siguientes a conocerlo, salvo que lo impidan circunstancias excepcionales.',
    },
  },
  'operator-records': {
    term: { en: 'Operator records', es: 'Registros del operador' },
    aliases: ['logbook', 'libro de vuelo'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, UAS.SPEC.050(1)(g)',
    definition: {
      en: 'In the specific category, the operator keeps flight and maintenance records for at least 3 years, and training records for 3 years after a person leaves or changes role.',
      es: 'En la categoría específica, el operador conserva los registros de vuelos y mantenimiento al menos 3 años, y los de formación hasta 3 años después de que la persona se vaya o cambie de puesto.',
    },
  },
} satisfies Record<string, TermContent>;
