import type { TermContent } from '../glossary-term';

export const SORA_TERMS = {
  sora: {
    term: { en: 'SORA', es: 'SORA' },
    aliases: ['specific operations risk assessment'],
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, Annex I, I.128',
    definition: {
      en: 'EASA’s step-by-step method for assessing a specific-category operation. It rates the risk on the ground and in the air, and from them sets the safety objectives that you must meet.',
      es: 'El método paso a paso de EASA para evaluar una operación de la categoría específica. Valora el riesgo en tierra y en el aire y, a partir de ellos, fija los objetivos de seguridad que debes cumplir.',
    },
  },
  'intrinsic-grc': {
    term: {
      en: 'Intrinsic ground risk class (iGRC)',
      es: 'Clase de riesgo intrínseco en tierra (iGRC)',
    },
    aliases: ['GRC'],
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, Annex I, I.77',
    definition: {
      en: 'The risk to people on the ground before any mitigation, from 1 to 10. It depends on the drone’s size and top speed and on the highest population density below. Mitigations turn it into the final GRC.',
      es: 'El riesgo para las personas en tierra antes de cualquier mitigación, de 1 a 10. Depende del tamaño y la velocidad máxima del dron y de la mayor densidad de población sobrevolada. Con las mitigaciones se obtiene el GRC final.',
    },
  },
  'air-risk-class': {
    term: { en: 'Air risk class (ARC)', es: 'Clase de riesgo en aire (ARC)' },
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, Annex I, I.9',
    definition: {
      en: 'How likely you are to meet a crewed aircraft, from ARC-a (lowest) to ARC-d (highest). The initial class comes from the airspace; the residual class is what remains after strategic mitigations.',
      es: 'La probabilidad de encontrarte con una aeronave tripulada, de ARC-a (la menor) a ARC-d (la mayor). La clase inicial depende del espacio aéreo; la residual es la que queda tras las mitigaciones estratégicas.',
    },
  },
  'airspace-encounter-category': {
    term: {
      en: 'Airspace encounter category (AEC)',
      es: 'Categoría de encuentro en el espacio aéreo (AEC)',
    },
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, Annex I, I.12',
    definition: {
      en: 'One of twelve groups of airspace with a similar amount of crewed traffic, such as near an airport or low over the countryside. It gives the initial air risk class.',
      es: 'Uno de los doce grupos de espacio aéreo con un nivel parecido de tráfico tripulado, como cerca de un aeropuerto o a baja altura sobre el campo. Determina la clase inicial de riesgo en aire.',
    },
  },
  'atypical-air-environment': {
    term: { en: 'Atypical air environment', es: 'Entorno aéreo atípico' },
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, Annex I, I.18',
    definition: {
      en: 'Airspace where crewed aircraft aren’t expected: reserved or restricted airspace or, if the authority accepts it, very low or very close to obstacles. It is rated ARC-a.',
      es: 'Espacio aéreo donde no se esperan aeronaves tripuladas: reservado o restringido o, si la autoridad lo acepta, muy bajo o muy cerca de obstáculos. Se clasifica como ARC-a.',
    },
  },
  sheltering: {
    term: { en: 'Sheltering', es: 'Resguardo' },
    aliases: ['M1(A)'],
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, Annex I, I.127',
    definition: {
      en: 'The protection that people get from being inside structures that the drone wouldn’t break through. It can lower the ground risk class, but not over outdoor crowds or places without shelter.',
      es: 'La protección que da a las personas estar dentro de estructuras que el dron no atravesaría. Puede bajar la clase de riesgo en tierra, pero no sobre concentraciones al aire libre ni lugares sin resguardo.',
    },
  },
  'characteristic-dimension': {
    term: { en: 'Characteristic dimension', es: 'Dimensión característica' },
    aliases: ['CD'],
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, Annex I, I.141',
    definition: {
      en: 'The size of the drone for SORA: the wingspan, the main rotor’s diameter or, for a multirotor, the diagonal from blade tip to blade tip. That is larger than the wheelbase in the data sheet.',
      es: 'El tamaño del dron a efectos de SORA: la envergadura, el diámetro del rotor principal o, en un multirrotor, la diagonal de punta a punta de pala. Es mayor que la distancia entre ejes de la ficha técnica.',
    },
  },
  'adjacent-ground-area': {
    term: { en: 'Adjacent ground area', es: 'Zona terrestre adyacente' },
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, Annex I, I.5',
    definition: {
      en: 'The ground beyond the risk buffer where a drone that flies away could come down. It reaches as far as the drone flies in 3 minutes at top speed, between 5 and 35 km.',
      es: 'El terreno más allá del margen por riesgo en tierra donde podría caer un dron que se escapa. Llega hasta donde el dron vuela en 3 minutos a velocidad máxima, entre 5 y 35 km.',
    },
  },
  'emergency-response-plan': {
    term: { en: 'Emergency response plan (ERP)', es: 'Plan de respuesta a emergencias (ERP)' },
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, Annex I, I.56',
    definition: {
      en: 'The plan for limiting harm once an operation is out of control or has ended in an accident: who does what, and who is alerted.',
      es: 'El plan para limitar los daños cuando una operación queda fuera de control o acaba en accidente: quién hace qué y a quién se avisa.',
    },
  },
  'operations-manual': {
    term: { en: 'Operations manual (OM)', es: 'Manual de operaciones (MO)' },
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, Annex I, I.100',
    definition: {
      en: 'The operator’s document that tells its crew how to work: roles, limits, and the normal, contingency and emergency procedures.',
      es: 'El documento del operador que explica a su equipo cómo trabajar: funciones, límites y procedimientos normales, de contingencia y de emergencia.',
    },
  },
  tmpr: {
    term: {
      en: 'Tactical mitigation performance requirement (TMPR)',
      es: 'Requisito de rendimiento de la mitigación táctica (TMPR)',
    },
    aliases: ['DAA'],
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, S.4.6',
    definition: {
      en: 'How well you must be able to detect and avoid other aircraft when flying beyond sight: no requirement at ARC-a, then low, medium and high for ARC-b to ARC-d. Flights in sight need a written deconfliction scheme instead.',
      es: 'La capacidad de detectar y evitar otras aeronaves que se te exige al volar fuera del alcance visual: sin requisito en ARC-a, y bajo, medio y alto de ARC-b a ARC-d. Los vuelos a la vista necesitan en su lugar un esquema escrito de resolución de conflictos.',
    },
  },
  sail: {
    term: {
      en: 'Specific assurance and integrity level (SAIL)',
      es: 'Nivel específico de garantía e integridad (SAIL)',
    },
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, S.4.7',
    definition: {
      en: 'The result of a SORA, from I to VI. It combines the final ground risk class with the residual air risk class and sets how robustly you must meet each safety objective. A SAIL is not an authorisation.',
      es: 'El resultado de un SORA, de I a VI. Combina la clase final de riesgo en tierra con la clase residual de riesgo en aire y fija con qué solidez debes cumplir cada objetivo de seguridad. Un SAIL no es una autorización.',
    },
  },
  containment: {
    term: { en: 'Containment', es: 'Contención' },
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, S.4.8',
    definition: {
      en: 'The measures that keep the drone from leaving its operational volume. The level needed (low, medium or high) depends on the drone, the SAIL and how many people are in the adjacent area.',
      es: 'Las medidas que impiden que el dron salga de su volumen operacional. El nivel necesario (bajo, medio o alto) depende del dron, del SAIL y de cuánta gente hay en el área adyacente.',
    },
  },
  oso: {
    term: {
      en: 'Operational safety objective (OSO)',
      es: 'Objetivo de seguridad operacional (OSO)',
    },
    actId: 'sora-amc',
    citation: 'AMC1 Article 11, S.4.9',
    definition: {
      en: 'One of 17 objectives about the operator, the crew, the procedures and the drone. The SAIL decides whether each is needed and whether you must declare it, back it with evidence or have it verified.',
      es: 'Uno de los 17 objetivos sobre el operador, el personal, los procedimientos y el dron. El SAIL decide si cada uno es necesario y si debes declararlo, respaldarlo con pruebas o someterlo a verificación.',
    },
  },
} satisfies Record<string, TermContent>;
