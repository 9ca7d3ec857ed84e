import { defineStrings } from '../../i18n/strings';

/** Each `ZoneType` is also a `ZoneKind`, so `kind.*` labels both. */
export const zoneLabelStrings = defineStrings('zoneLabels', {
  en: {
    'kind.aerodrome': 'Aerodrome',
    'kind.heliport': 'Heliport',
    'kind.controlled': 'Controlled airspace',
    'kind.restricted': 'Restricted area',
    'kind.national_park': 'National park',
    'kind.protected': 'Protected area',
    'kind.prohibited': 'Prohibited area',
    'kind.military': 'Restricted military area',
    'kind.temporary': 'Temporarily restricted area',
    'kind.photography': 'Restricted for photography',
    'kind.air_sports': 'Air sports area',
    'kind.unclassified': 'Restricted area',
    'kind.natura_2000': 'Protected area, Natura 2000',

    'types.aerodrome': 'Aerodromes',
    'types.heliport': 'Heliports',
    'types.controlled': 'Controlled airspace',
    'types.restricted': 'Restricted areas',
    'types.national_park': 'National parks',
    'types.protected': 'Protected areas',

    'guidance.prohibited':
      'Don’t fly in this zone unless the responsible authority has given you an exemption.',
    'guidance.authorisation': 'Get authorisation from the zone’s authority before you fly in it.',
    'guidance.conditional':
      'Look up this zone’s conditions on the official map, and fly in it only if you meet them.',
    'guidance.temporary':
      'Check the official map and NOTAMs, and stay out while this zone is active.',
    'guidance.photography':
      'Don’t take photos or video here until you’ve checked on the official map which permit you need.',
    'guidance.air_sports':
      'Check the activity and its conditions on the official map, and keep clear of other airspace users.',
    'guidance.nature':
      'Ask the site’s manager whether you need a permit, and don’t disturb wildlife or fly over nesting birds.',
    'guidance.position_only':
      'Check the official map before you fly: only this site’s position is known, and you may be inside its zone.',
    'guidance.spain_airfield_surface':
      'Don’t fly in this zone until its manager and any air traffic service have agreed.',
    'guidance.spain_airfield_upper':
      'Stay below the floor, measured from the airfield and not from where you stand, unless its manager and any air traffic service have agreed.',
    'guidance.spain_controlled':
      'Fly in sight, no higher than 60 m and outside aerodrome and heliport zones, or coordinate with air traffic services first.',
    'guidance.spain_national_park': 'Don’t fly over the park without its express authorisation.',
  },
  es: {
    'kind.aerodrome': 'Aeródromo',
    'kind.heliport': 'Helipuerto',
    'kind.controlled': 'Espacio aéreo controlado',
    'kind.restricted': 'Zona restringida',
    'kind.national_park': 'Parque nacional',
    'kind.protected': 'Espacio protegido',
    'kind.prohibited': 'Zona prohibida',
    'kind.military': 'Zona militar restringida',
    'kind.temporary': 'Zona de restricción temporal',
    'kind.photography': 'Restringida al vuelo fotográfico',
    'kind.air_sports': 'Zona de deportes aéreos',
    'kind.unclassified': 'Zona restringida',
    'kind.natura_2000': 'Espacio protegido, Natura 2000',

    'types.aerodrome': 'Aeródromos',
    'types.heliport': 'Helipuertos',
    'types.controlled': 'Espacio aéreo controlado',
    'types.restricted': 'Zonas restringidas',
    'types.national_park': 'Parques nacionales',
    'types.protected': 'Espacios protegidos',

    'guidance.prohibited':
      'No vueles en esta zona salvo que la autoridad responsable te haya concedido una exención.',
    'guidance.authorisation':
      'Consigue la autorización de la autoridad de la zona antes de volar en ella.',
    'guidance.conditional':
      'Consulta las condiciones de esta zona en el mapa oficial y vuela en ella solo si las cumples.',
    'guidance.temporary':
      'Consulta el mapa oficial y los NOTAM, y no entres mientras la zona esté activa.',
    'guidance.photography':
      'No hagas fotos ni vídeo aquí sin consultar antes en el mapa oficial qué permiso necesitas.',
    'guidance.air_sports':
      'Consulta la actividad y sus condiciones en el mapa oficial y mantente lejos de otros usuarios del espacio aéreo.',
    'guidance.nature':
      'Pregunta al gestor del espacio si necesitas permiso, y no molestes a la fauna ni sobrevueles aves nidificantes.',
    'guidance.position_only':
      'Consulta el mapa oficial antes de volar: solo se conoce la posición de esta instalación y puedes estar dentro de su zona.',
    'guidance.spain_airfield_surface':
      'No vueles en esta zona hasta tener el visto bueno de su gestor y, si lo hay, del servicio de tránsito aéreo.',
    'guidance.spain_airfield_upper':
      'Quédate bajo el límite inferior, medido desde el aeródromo y no desde donde estás, salvo visto bueno de su gestor y, si lo hay, del servicio de tránsito aéreo.',
    'guidance.spain_controlled':
      'Vuela a la vista, a 60 m como máximo y fuera de las zonas de aeródromos y helipuertos, o coordínate antes con los servicios de tránsito aéreo.',
    'guidance.spain_national_park': 'No sobrevueles el parque sin su autorización expresa.',
  },
});
