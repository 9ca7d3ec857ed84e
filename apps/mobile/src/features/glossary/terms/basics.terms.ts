import type { TermContent } from '../glossary-term';

export const BASICS_TERMS = {
  'unmanned-aircraft': {
    term: { en: 'Unmanned aircraft', es: 'Aeronave no tripulada' },
    aliases: ['UA', 'drone', 'dron'],
    actId: '32018R1139',
    citation: 'Reg. (EU) 2018/1139, Article 3(30)',
    definition: {
      en: 'The legal name for a drone: an aircraft with no pilot on board, whether it is flown from the ground or flies by itself.',
      es: 'El nombre legal de un dron: una aeronave sin piloto a bordo, tanto si se pilota desde tierra como si vuela por sí sola.',
    },
  },
  'remote-pilot': {
    term: { en: 'Remote pilot', es: 'Piloto a distancia' },
    actId: '32018R1139',
    citation: 'Reg. (EU) 2018/1139, Article 3(31)',
    definition: {
      en: 'The person who answers for flying the drone safely, either on the controls or watching an automatic flight and ready to take over at any moment.',
      es: 'La persona responsable de que el dron vuele con seguridad, ya sea a los mandos o vigilando un vuelo automático con la posibilidad de intervenir en todo momento.',
    },
  },
  'unmanned-aircraft-system-uas': {
    term: { en: 'Unmanned aircraft system (UAS)', es: 'Sistema de aeronave no tripulada (UAS)' },
    aliases: ['RPAS'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(1)',
    definition: {
      en: 'The drone together with the equipment that you use to control and monitor it.',
      es: 'El dron junto con el equipo que usas para controlarlo y supervisarlo.',
    },
  },
  'uas-operator': {
    term: { en: 'UAS operator', es: 'Operador de UAS' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(2)',
    definition: {
      en: 'The person or company that operates drones, or plans to. If you fly your own drone for yourself, you are both operator and pilot.',
      es: 'La persona o empresa que opera drones o piensa hacerlo. Si vuelas tu propio dron por tu cuenta, eres a la vez operador y piloto.',
    },
  },
  'assemblies-of-people': {
    term: { en: 'Assemblies of people', es: 'Concentraciones de personas' },
    aliases: ['crowd', 'multitud'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(3)',
    definition: {
      en: 'A crowd packed so tightly that people can’t get out of the way. What counts is the density, not the number of people.',
      es: 'Una multitud tan apretada que la gente no puede apartarse. Lo que cuenta es la densidad, no el número de personas.',
    },
  },
  vlos: {
    term: { en: 'VLOS', es: 'Operación dentro del alcance visual (VLOS)' },
    aliases: ['visual line of sight'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(7)',
    definition: {
      en: 'Visual line of sight: you can see the drone the whole time, without binoculars or a screen, well enough to keep it clear of aircraft, people and obstacles.',
      es: 'Ves el dron en todo momento, sin prismáticos ni pantalla, lo bastante bien como para mantenerlo lejos de aeronaves, personas y obstáculos.',
    },
  },
  bvlos: {
    term: { en: 'BVLOS', es: 'Operación más allá del alcance visual (BVLOS)' },
    aliases: ['beyond visual line of sight'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(8)',
    definition: {
      en: 'Beyond visual line of sight: any flight in which you don’t keep the drone in direct view the whole time.',
      es: 'Cualquier vuelo en el que no mantienes el dron a la vista directa en todo momento.',
    },
  },
  'dangerous-goods': {
    term: { en: 'Dangerous goods', es: 'Mercancías peligrosas' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(11)',
    definition: {
      en: 'Cargo that could harm people, property or the environment in an accident, such as explosive, flammable, toxic, radioactive or corrosive substances.',
      es: 'Carga que podría dañar a personas, bienes o al medio ambiente en un accidente, como sustancias explosivas, inflamables, tóxicas, radiactivas o corrosivas.',
    },
  },
  'autonomous-operation': {
    term: { en: 'Autonomous operation', es: 'Operación autónoma' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(17)',
    definition: {
      en: 'A flight in which the pilot has no way to step in. A programmed mission that you can interrupt is not autonomous.',
      es: 'Un vuelo en el que el piloto no tiene forma de intervenir. Una misión programada que puedes interrumpir no es autónoma.',
    },
  },
  'uninvolved-persons': {
    term: { en: 'Uninvolved persons', es: 'Personas no participantes' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(18)',
    definition: {
      en: 'Anyone who isn’t taking part in your operation, or who hasn’t been given the operator’s instructions and safety precautions.',
      es: 'Cualquiera que no participe en tu operación o que no conozca las instrucciones y precauciones de seguridad del operador.',
    },
  },
  'unmanned-aircraft-observer': {
    term: { en: 'Unmanned aircraft observer', es: 'Observador de aeronave no tripulada' },
    aliases: ['FPV'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(24)',
    definition: {
      en: 'Someone who stands next to you and watches the drone with the naked eye, helping you keep it in sight and fly safely.',
      es: 'Alguien que se coloca a tu lado y sigue el dron a simple vista para ayudarte a mantenerlo dentro del alcance visual y volar con seguridad.',
    },
  },
  'airspace-observer': {
    term: { en: 'Airspace observer', es: 'Observador del espacio aéreo' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(25)',
    definition: {
      en: 'Someone who scans the sky around the drone with the naked eye and helps you spot hazards in the air.',
      es: 'Alguien que vigila a simple vista el cielo en torno al dron y te ayuda a detectar peligros en el aire.',
    },
  },
  night: {
    term: { en: 'Night', es: 'Noche' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(34)',
    definition: {
      en: 'The time from the end of civil twilight in the evening to its start in the morning. It begins a little after sunset and ends a little before sunrise.',
      es: 'El tiempo entre el final del crepúsculo civil vespertino y el comienzo del matutino. Empieza algo después de la puesta de sol y acaba algo antes del amanecer.',
    },
  },
  'minimum-age': {
    term: { en: 'Minimum age', es: 'Edad mínima' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 9(1)',
    definition: {
      en: 'The EU minimum for flying in the open and specific categories is 16. Some countries, including Spain, lower it for the open category.',
      es: 'El mínimo en la UE para volar en las categorías abierta y específica es de 16 años. Algunos países, como España, lo rebajan en la categoría abierta.',
    },
  },
  'operator-registration': {
    term: { en: 'Operator registration', es: 'Registro de operadores' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 14(5)',
    definition: {
      en: 'In the open category you must register if your drone weighs 250 g or more, could hit someone with over 80 joules, or has a camera or similar sensor and isn’t a toy. In the specific category you always must.',
      es: 'En la categoría abierta debes registrarte si tu dron pesa 250 g o más, puede golpear a alguien con más de 80 julios o lleva cámara u otro sensor similar y no es un juguete. En la categoría específica, siempre.',
    },
  },
} satisfies Record<string, TermContent>;
