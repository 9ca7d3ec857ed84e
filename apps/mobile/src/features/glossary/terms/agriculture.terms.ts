import type { TermContent } from '../glossary-term';

export const AGRICULTURE_TERMS = {
  'professional-user': {
    term: { en: 'Professional user', es: 'Usuario profesional' },
    actId: '32009L0128',
    citation: 'Directive 2009/128/EC, Article 3(1)',
    definition: {
      en: 'Anyone who uses pesticides as part of their work, in farming or elsewhere, whether as operator, technician, employer or self-employed.',
      es: 'Cualquiera que use plaguicidas en su trabajo, en agricultura o en otros sectores, ya sea como operario, técnico, empresario o autónomo.',
    },
  },
  'aerial-spraying': {
    term: { en: 'Aerial spraying', es: 'Pulverización aérea' },
    actId: '32009L0128',
    citation: 'Directive 2009/128/EC, Article 9',
    definition: {
      en: 'Spraying pesticides from the air is banned in the EU except in approved special cases. Approval needs a clear reason, a product cleared for aerial use, a certified operator and company, and an application plan.',
      es: 'Pulverizar plaguicidas desde el aire está prohibido en la UE, salvo en casos especiales aprobados. La aprobación exige un motivo claro, un producto autorizado para uso aéreo, operario y empresa certificados y un plan de aplicación.',
    },
  },
  'plant-protection-records': {
    term: { en: 'Plant protection records', es: 'Registros de productos fitosanitarios' },
    actId: '32009R1107',
    citation: 'Reg. (EC) 1107/2009, Article 67(1)',
    definition: {
      en: 'Professional users must record the product, time, dose, area and crop of each treatment, keep the record for at least 3 years and show it to the authority on request.',
      es: 'Los usuarios profesionales deben anotar el producto, el momento, la dosis, la zona y el cultivo de cada tratamiento, conservar el registro al menos 3 años y mostrarlo si la autoridad lo pide.',
    },
  },
  'electronic-treatment-record': {
    term: { en: 'Electronic treatment record', es: 'Registro electrónico de tratamientos' },
    actId: '32023R0564',
    citation: 'Reg. (EU) 2023/564, Article 2',
    definition: {
      en: 'Treatment records must be kept electronically, in a format that software can read.',
      es: 'Los registros de tratamientos deben llevarse en formato electrónico y legible por máquina.',
    },
  },
  'aerial-application-spain': {
    term: { en: 'Aerial application (Spain)', es: 'Aplicación aérea de fitosanitarios' },
    actId: 'BOE-A-2012-11605',
    citation: 'RD 1311/2012, art. 27',
    definition: {
      en: 'In Spain, applying plant protection products from the air is banned unless the autonomous community authorises it or the administration itself promotes it. The product must be approved for aerial use.',
      es: 'En España está prohibido aplicar fitosanitarios desde el aire, salvo que lo autorice la comunidad autónoma o lo promueva la propia administración. El producto debe estar aprobado para aplicación aérea.',
    },
  },
  'wind-limit-for-treatments-spain': {
    term: { en: 'Wind limit for treatments (Spain)', es: 'Límite de viento en tratamientos' },
    actId: 'BOE-A-2012-11605',
    citation: 'RD 1311/2012, art. 31.4',
    definition: {
      en: 'In Spain, avoid any treatment when the wind is above 3 m/s (10.8 km/h).',
      es: 'En España, evita cualquier tratamiento con viento superior a 3 m/s (10,8 km/h).',
    },
  },
} satisfies Record<string, TermContent>;
