import type { TermContent } from '../glossary-term';

export const EQUIPMENT_TERMS = {
  payload: {
    term: { en: 'Payload', es: 'Carga útil' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(12)',
    definition: {
      en: 'Anything carried by the drone that isn’t needed to fly or control it, such as a survey camera or a spray tank.',
      es: 'Todo lo que lleva el dron y no hace falta para volarlo ni controlarlo, como una cámara de inspección o un depósito de pulverización.',
    },
  },
  'direct-remote-identification': {
    term: { en: 'Direct remote identification', es: 'Identificación a distancia directa' },
    aliases: ['DRI', 'Remote ID'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(13)',
    definition: {
      en: 'A local broadcast from the drone in flight, which lets people nearby identify it without having it in their hands.',
      es: 'Una emisión local del dron en vuelo que permite identificarlo desde cerca sin tenerlo en la mano.',
    },
  },
  'follow-me-mode': {
    term: { en: 'Follow-me mode', es: 'Modo sígueme' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(14)',
    definition: {
      en: 'A mode in which the drone follows the pilot by itself, staying within a set distance.',
      es: 'Un modo en el que el dron sigue al piloto por sí solo, dentro de una distancia fijada.',
    },
  },
  'geo-awareness': {
    term: { en: 'Geo-awareness', es: 'Geoconsciencia' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(15)',
    definition: {
      en: 'A function that uses official zone data to warn you before the drone breaks an airspace limit. Acting on the warning is up to you.',
      es: 'Una función que usa datos oficiales de zonas para avisarte antes de que el dron incumpla un límite del espacio aéreo. Actuar tras el aviso te corresponde a ti.',
    },
  },
  'privately-built-uas': {
    term: { en: 'Privately built UAS', es: 'UAS de construcción privada' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(16)',
    definition: {
      en: 'A drone that you built for your own use. One assembled from a complete kit doesn’t count.',
      es: 'Un dron que has construido para tu propio uso. No cuenta si lo has montado a partir de un kit completo.',
    },
  },
  'maximum-take-off-mass-mtom': {
    term: { en: 'Maximum take-off mass (MTOM)', es: 'Masa máxima de despegue (MTOM)' },
    aliases: ['MTOW'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(22)',
    definition: {
      en: 'The most the drone may weigh in flight, including payload and fuel, as set by its maker.',
      es: 'Lo máximo que puede pesar el dron en vuelo, con carga útil y combustible, según su fabricante o constructor.',
    },
  },
  'control-and-monitoring-unit-cmu': {
    term: { en: 'Control and monitoring unit (CMU)', es: 'Unidad de control y seguimiento (CMU)' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(26)',
    definition: {
      en: 'The equipment from which you control and monitor the drone, such as the remote controller or a ground station.',
      es: 'El equipo desde el que controlas y supervisas el dron, como la emisora o una estación de tierra.',
    },
  },
  'c2-link': {
    term: { en: 'C2 link', es: 'Enlace C2' },
    aliases: ['command and control'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(27)',
    definition: {
      en: 'The data link between the drone and your controller that is used to manage the flight.',
      es: 'El enlace de datos entre el dron y tu mando que sirve para gestionar el vuelo.',
    },
  },
  'drones-without-a-class-mark': {
    term: { en: 'Drones without a class mark', es: 'Drones sin marcado de clase' },
    aliases: ['legacy'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 20',
    definition: {
      en: 'A drone without a class label that was put on the market before 1 January 2024 can keep flying in the open category: in A1 if it is under 250 g, and in A3 if it is under 25 kg.',
      es: 'Un dron sin etiqueta de clase introducido en el mercado antes del 1 de enero de 2024 puede seguir volando en categoría abierta: en A1 si pesa menos de 250 g y en A3 si pesa menos de 25 kg.',
    },
  },
  'class-c0': {
    term: { en: 'Class C0', es: 'Clase C0' },
    actId: '32019R0945',
    citation: 'Reg. (EU) 2019/945, Annex, Part 1',
    definition: {
      en: 'An electric drone under 250 g with payload, no faster than 19 m/s and limited to 120 m above its take-off point. It flies in subcategory A1.',
      es: 'Un dron eléctrico de menos de 250 g con carga útil, que no supera los 19 m/s y está limitado a 120 m sobre el punto de despegue. Vuela en la subcategoría A1.',
    },
  },
  'class-c1': {
    term: { en: 'Class C1', es: 'Clase C1' },
    actId: '32019R0945',
    citation: 'Reg. (EU) 2019/945, Annex, Part 2',
    definition: {
      en: 'An electric drone under 900 g, or one that hits with less than 80 joules, no faster than 19 m/s, with remote identification and geo-awareness. It flies in subcategory A1.',
      es: 'Un dron eléctrico de menos de 900 g, o que golpea con menos de 80 julios, que no supera los 19 m/s y tiene identificación a distancia y geoconsciencia. Vuela en la subcategoría A1.',
    },
  },
  'class-c2': {
    term: { en: 'Class C2', es: 'Clase C2' },
    actId: '32019R0945',
    citation: 'Reg. (EU) 2019/945, Annex, Part 3',
    definition: {
      en: 'An electric drone under 4 kg with remote identification, geo-awareness and, unless it is fixed-wing, a 3 m/s low-speed mode. It flies in subcategory A2 or A3.',
      es: 'Un dron eléctrico de menos de 4 kg con identificación a distancia, geoconsciencia y, si no es de ala fija, un modo de baja velocidad de 3 m/s. Vuela en las subcategorías A2 o A3.',
    },
  },
  'class-c3': {
    term: { en: 'Class C3', es: 'Clase C3' },
    actId: '32019R0945',
    citation: 'Reg. (EU) 2019/945, Annex, Part 4',
    definition: {
      en: 'An electric drone under 25 kg and less than 3 m across, with remote identification and geo-awareness. It flies in subcategory A3.',
      es: 'Un dron eléctrico de menos de 25 kg y menos de 3 m, con identificación a distancia y geoconsciencia. Vuela en la subcategoría A3.',
    },
  },
  'class-c4': {
    term: { en: 'Class C4', es: 'Clase C4' },
    actId: '32019R0945',
    citation: 'Reg. (EU) 2019/945, Annex, Part 5',
    definition: {
      en: 'A drone under 25 kg with no automatic flight modes apart from stabilisation and lost-link help, like a traditional model aircraft. It flies in subcategory A3.',
      es: 'Un dron de menos de 25 kg sin modos de vuelo automáticos, salvo estabilización y ayuda por pérdida de enlace, como un aeromodelo tradicional. Vuela en la subcategoría A3.',
    },
  },
  'class-c5': {
    term: { en: 'Class C5', es: 'Clase C5' },
    actId: '32019R0945',
    citation: 'Reg. (EU) 2019/945, Annex, Part 16',
    definition: {
      en: 'The class for STS-01. It builds on C3 and adds a 5 m/s low-speed mode, a way to terminate the flight and link monitoring. An accessory kit can turn a C3 drone into a C5.',
      es: 'La clase para el STS-01. Parte de la C3 y añade un modo de baja velocidad de 5 m/s, un sistema de terminación del vuelo y supervisión del enlace. Un kit de accesorios puede convertir un C3 en C5.',
    },
  },
  'class-c6': {
    term: { en: 'Class C6', es: 'Clase C6' },
    actId: '32019R0945',
    citation: 'Reg. (EU) 2019/945, Annex, Part 17',
    definition: {
      en: 'The class for STS-02. It builds on C3, flies no faster than 50 m/s, and adds programmed routes, a function that keeps it inside a set volume and a way to terminate the flight.',
      es: 'La clase para el STS-02. Parte de la C3, no supera los 50 m/s y añade rutas programadas, una función que lo mantiene dentro de un volumen fijado y un sistema de terminación del vuelo.',
    },
  },
} satisfies Record<string, TermContent>;
