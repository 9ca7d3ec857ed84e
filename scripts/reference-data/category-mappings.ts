import type { CategoryMapping } from './source';

export const ENAIRE_CATEGORIES: CategoryMapping = {
  kindByCategory: {
    Aeródromo: 'aerodrome',
    Superficie: 'aerodrome',
    'Base militar de hidroaviones': 'aerodrome',
    Helipuerto: 'heliport',
    ATZ: 'controlled',
    CTA: 'controlled',
    CTR: 'controlled',
    FIZ: 'controlled',
    TMA: 'controlled',
    'P-Prohibida': 'prohibited',
    'R-Restringida': 'restricted',
    TRA: 'temporary',
    'TSA-Temporalmente Segregada': 'temporary',
    RVF: 'photography',
    ENR_5_5: 'air_sports',
  },
};

export const ANAC_CATEGORIES: CategoryMapping = {
  kindByCategory: {
    'Area 1': 'aerodrome',
    'Area 2': 'aerodrome',
    'Area 3': 'aerodrome',
    'Civil Aerodrome': 'aerodrome',
    Ultralight: 'aerodrome',
    'Firefighting Service Helipad': 'heliport',
    Heliport: 'heliport',
    'Hospital Helipad': 'heliport',
    'Hospital Heliport': 'heliport',
    'Civil Aerodrome ATZ': 'controlled',
    'Civil Aerodrome CTR': 'controlled',
    'Civil Aerodrome TRMZ': 'controlled',
    'Military Area MCTR': 'controlled',
    'Military Area': 'military',
    'Prohibited Area': 'prohibited',
    NOTAM: 'temporary',
    'Protected nature area': 'protected',
  },
  kindByNamePrefix: { 'Parque Nacional': 'national_park' },
  noticeCategories: ['Local Conditions'],
};

// prettier-ignore
const MITECO_PROTECTED_DESIGNATIONS = [
  'Árbol Singular', 'Área Marina Protegida', 'Área Natural de Especial Interés',
  'Área Natural Recreativa', 'Área Natural Singular', 'Área Privada de Interés Ecológico',
  'Corredor Ecológico y de Biodiversidad', 'Corredores Ecoculturales', 'Cuevas', 'Enclave Natural',
  'Humedal Protegido', 'Lugar de Interés Científico', 'Microrreserva', 'Monumento Natural',
  'Monumento Natural de Interés Nacional', 'Paisaje Protegido', 'Paraje Natural',
  'Paraje Natural de Interés Nacional', 'Paraje Natural Municipal', 'Paraje Pintoresco',
  'Parque Natural', 'Parque Periurbano', 'Parque Periurbano de Conservación y Ocio',
  'Parque Regional', 'Parque Rural', 'Plan Especial de Protección (PEIN)', 'Refugio de Fauna',
  'Reserva de la Biosfera', 'Reserva Fluvial', 'Reserva Integral', 'Reserva Natural',
  'Reserva Natural Concertada', 'Reserva Natural de Fauna Salvaje', 'Reserva Natural Dirigida',
  'Reserva Natural Especial', 'Reserva Natural Integral', 'Reserva Natural Parcial',
  'Sitio de Interés Científico', 'Sitio Natural de Interés Nacional', 'Zonas Húmedas',
];

export const MITECO_CATEGORIES: CategoryMapping = {
  kindByCategory: {
    ...Object.fromEntries(
      MITECO_PROTECTED_DESIGNATIONS.map((name) => [name, 'protected'] as const),
    ),
    'Parque Nacional': 'national_park',
    'Espacio Protegido Red Natura 2000': 'natura_2000',
    'Zona de Importancia Comunitaria ZIC (ZEPA/ZEC)': 'natura_2000',
    'Zona de la Red Ecológica Europea Natura 2000': 'natura_2000',
  },
};

/** For a layer that holds only Natura 2000 sites and has no category property. */
export const NATURA_2000_CATEGORIES: CategoryMapping = { kindByCategory: { '': 'natura_2000' } };
