import type { TermContent } from '../glossary-term';

export const CATEGORIES_TERMS = {
  'open-category': {
    term: { en: 'Open category', es: 'Categoría abierta' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 4(1)',
    definition: {
      en: 'The low-risk category: a drone under 25 kg, kept in sight and within 120 m of the surface, at a safe distance from people and never over crowds. You may not carry dangerous goods or drop anything.',
      es: 'La categoría de bajo riesgo: un dron de menos de 25 kg, a la vista y a no más de 120 m de la superficie, a distancia segura de las personas y nunca sobre concentraciones. No puedes llevar mercancías peligrosas ni dejar caer nada.',
    },
  },
  'specific-category': {
    term: { en: 'Specific category', es: 'Categoría específica' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 5(1)',
    definition: {
      en: 'For flights that go beyond any limit of the open category. The operator needs an authorisation from the country where it is registered, unless a standard scenario or an LUC covers the flight.',
      es: 'Para vuelos que superan cualquier límite de la categoría abierta. El operador necesita una autorización del país donde está registrado, salvo que un escenario estándar o un LUC cubran el vuelo.',
    },
  },
  'certified-category': {
    term: { en: 'Certified category', es: 'Categoría certificada' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 6(1)',
    definition: {
      en: 'The highest-risk category: a certified drone that flies over crowds, carries people, or carries dangerous goods that would put others at high risk in an accident.',
      es: 'La categoría de mayor riesgo: un dron certificado que vuela sobre concentraciones, transporta personas o lleva mercancías peligrosas de alto riesgo para terceros en caso de accidente.',
    },
  },
  'maximum-height-120-m': {
    term: { en: 'Maximum height (120 m)', es: 'Altura máxima (120 m)' },
    aliases: ['400 ft'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, UAS.OPEN.010(2)',
    definition: {
      en: 'In the open category, stay within 120 m of the nearest point of the ground. The limit follows hills and valleys; it isn’t measured from where you took off.',
      es: 'En la categoría abierta, mantente a no más de 120 m del punto más cercano del terreno. El límite sigue montes y valles; no se mide desde el punto de despegue.',
    },
  },
  'height-near-tall-obstacles': {
    term: { en: 'Height near tall obstacles', es: 'Altura junto a obstáculos altos' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, UAS.OPEN.010(3)',
    definition: {
      en: 'Within 50 m of a structure taller than 105 m, you may climb to 15 m above it, but only at the request of whoever is responsible for it.',
      es: 'A no más de 50 m de una estructura de más de 105 m puedes subir hasta 15 m por encima de ella, pero solo a petición de su responsable.',
    },
  },
  'subcategory-a1': {
    term: { en: 'Subcategory A1', es: 'Subcategoría A1' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, UAS.OPEN.020',
    definition: {
      en: 'Flying close to people with a very light drone. Under 250 g or with class C0 you may pass over uninvolved people. With class C1 you must plan not to, and pass the online exam. Never fly over crowds.',
      es: 'Volar cerca de personas con un dron muy ligero. Con menos de 250 g o de clase C0 puedes sobrevolar a no participantes. Con un C1 debes prever no hacerlo y aprobar el examen en línea. Nunca sobre concentraciones.',
    },
  },
  'subcategory-a2': {
    term: { en: 'Subcategory A2', es: 'Subcategoría A2' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, UAS.OPEN.030',
    definition: {
      en: 'Flying a class C2 drone at least 30 m from uninvolved people, or down to 5 m in low-speed mode after assessing the conditions, and never over them. You need the A2 certificate of competency.',
      es: 'Volar un dron de clase C2 a un mínimo de 30 m de personas no participantes, o hasta 5 m en modo de baja velocidad tras evaluar las condiciones, y nunca sobre ellas. Necesitas el certificado de competencia A2.',
    },
  },
  'subcategory-a3': {
    term: { en: 'Subcategory A3', es: 'Subcategoría A3' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, UAS.OPEN.040',
    definition: {
      en: 'Flying a drone under 25 kg where you don’t expect to endanger anyone, at least 150 m from residential, commercial, industrial and recreational areas. You need the online training and exam.',
      es: 'Volar un dron de menos de 25 kg donde no prevés poner en peligro a nadie, a un mínimo de 150 m de zonas residenciales, comerciales, industriales y recreativas. Necesitas la formación y el examen en línea.',
    },
  },
  'pilot-duties-before-flight': {
    term: { en: 'Pilot duties before flight', es: 'Obligaciones del piloto antes del vuelo' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, UAS.OPEN.060(1)',
    definition: {
      en: 'Before an open-category flight: carry your proof of competency, check the current zones, look for obstacles and people, make sure the drone and its remote identification are ready, and check the weight with any payload.',
      es: 'Antes de un vuelo en categoría abierta: lleva tu prueba de competencia, consulta las zonas vigentes, busca obstáculos y personas, comprueba que el dron y su identificación a distancia están listos y revisa el peso con la carga útil.',
    },
  },
  'pilot-duties-during-flight': {
    term: { en: 'Pilot duties during flight', es: 'Obligaciones del piloto durante el vuelo' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, UAS.OPEN.060(2)',
    definition: {
      en: 'Fly sober and fit, keep the drone in sight and under control, watch for other aircraft, and follow the zone limits, the manual and the operator’s procedures. Stop the flight if it puts anyone or anything at risk.',
      es: 'Vuela sobrio y en condiciones, mantén el dron a la vista y bajo control, vigila otras aeronaves y respeta las zonas, el manual y los procedimientos del operador. Interrumpe el vuelo si pone en riesgo a alguien o algo.',
    },
  },
  'green-flashing-light': {
    term: { en: 'Green flashing light', es: 'Luz verde intermitente' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, UAS.OPEN.060(2)(g)',
    definition: {
      en: 'At night, the drone must have a green flashing light switched on.',
      es: 'De noche, el dron debe llevar encendida una luz verde intermitente.',
    },
  },
  'validity-of-pilot-certificates': {
    term: { en: 'Validity of pilot certificates', es: 'Validez de los certificados de piloto' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, UAS.OPEN.070(1)',
    definition: {
      en: 'The A1/A3 online qualification and the A2 certificate each last five years.',
      es: 'Tanto la formación en línea A1/A3 como el certificado A2 valen cinco años.',
    },
  },
  'standard-scenario': {
    term: { en: 'Standard scenario', es: 'Escenario estándar' },
    aliases: ['STS'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(6)',
    definition: {
      en: 'A predefined specific-category operation with a fixed list of safety measures. You declare that you will apply them instead of asking for an authorisation.',
      es: 'Una operación predefinida de la categoría específica, con una lista fija de medidas de seguridad. Declaras que las aplicarás en lugar de pedir una autorización.',
    },
  },
  'operational-declaration': {
    term: { en: 'Operational declaration', es: 'Declaración operacional' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, UAS.SPEC.020(1)',
    definition: {
      en: 'The operator’s statement to its national authority that it will comply with a standard scenario. It replaces the application for an operational authorisation.',
      es: 'La declaración del operador ante su autoridad nacional de que cumplirá un escenario estándar. Sustituye a la solicitud de autorización operacional.',
    },
  },
  'operational-authorisation': {
    term: { en: 'Operational authorisation', es: 'Autorización operacional' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 12(2)',
    definition: {
      en: 'The authority’s approval of a specific-category operation. It is granted when your safety objectives and mitigations match the risks, and you confirm that you meet the other rules, such as privacy and insurance.',
      es: 'La aprobación de la autoridad para una operación de la categoría específica. Se concede cuando tus objetivos de seguridad y mitigaciones responden a los riesgos y confirmas que cumples las demás normas, como las de privacidad y seguros.',
    },
  },
  'light-uas-operator-certificate-luc': {
    term: {
      en: 'Light UAS operator certificate (LUC)',
      es: 'Certificado de operador de UAS ligeros (LUC)',
    },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 2(9)',
    definition: {
      en: 'An optional certificate that the authority issues to a drone organisation. Depending on the privileges granted, the holder can approve its own operations.',
      es: 'Un certificado opcional que la autoridad expide a una organización que opera drones. Según las facultades concedidas, su titular puede aprobar sus propias operaciones.',
    },
  },
  'cross-border-operation': {
    term: { en: 'Cross-border operation', es: 'Operación transfronteriza' },
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, Article 13(1)',
    definition: {
      en: 'To use your operational authorisation in another member state, send that state’s authority a copy of it, the locations, and any mitigations adapted to local airspace, terrain, population and climate.',
      es: 'Para usar tu autorización operacional en otro Estado miembro, envía a su autoridad una copia, los lugares de la operación y las mitigaciones adaptadas al espacio aéreo, el terreno, la población y el clima locales.',
    },
  },
  'sts-01': {
    term: { en: 'STS-01', es: 'STS-01' },
    aliases: ['STS01'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, UAS.STS-01.020(1)',
    definition: {
      en: 'The standard scenario for flying in sight over a controlled ground area, with a class C5 drone at under 5 m/s. You need the STS theory certificate and STS-01 practical training.',
      es: 'El escenario estándar para volar a la vista sobre una zona terrestre controlada, con un dron de clase C5 a menos de 5 m/s. Necesitas el certificado teórico STS y la formación práctica STS-01.',
    },
  },
  'sts-02': {
    term: { en: 'STS-02', es: 'STS-02' },
    aliases: ['STS02'],
    actId: '32019R0947',
    citation: 'Reg. (EU) 2019/947, UAS.STS-02.020',
    definition: {
      en: 'The standard scenario for flying beyond sight with a class C6 drone, over a controlled ground area in sparsely populated country: up to 1 km from the pilot, or 2 km with airspace observers, in visibility above 5 km.',
      es: 'El escenario estándar para volar fuera del alcance visual con un dron de clase C6, sobre una zona terrestre controlada en un entorno poco poblado: hasta 1 km del piloto, o 2 km con observadores, y con más de 5 km de visibilidad.',
    },
  },
} satisfies Record<string, TermContent>;
