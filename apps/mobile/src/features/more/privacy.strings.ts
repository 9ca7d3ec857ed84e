import { defineStrings } from '../../i18n/strings';

export const privacyStrings = defineStrings('privacy', {
  en: {
    heading: 'Your logbook stays with you',
    intro:
      'Hoverbook has no ads and no analytics. Like any website, each service below sees your IP address.',
    'weather.title': 'Weather',
    'weather.text':
      'Open-Meteo receives the place you check, rounded to about 1 km. NOAA receives no location.',
    'maps.title': 'Maps',
    'maps.text':
      'Mapbox receives the area of the map you look at. Zones and towns are looked up on your phone.',
    'traffic.title': 'Air traffic',
    'traffic.text':
      'While a screen shows traffic, the school’s server receives the place you check. It passes on only the surrounding area to the traffic feed.',
    'campus.title': 'Campus',
    'campus.text':
      'If you sign in, your username and password go through the school’s server to the campus. Your password is never stored. Your courses and progress are kept in the school’s cloud (Google Firebase).',
    'cloudBackup.title': 'Cloud backup',
    'cloudBackup.text':
      'If you turn it on, your logbook records go to the school’s cloud (Google Firebase). Photos and flight tracks don’t.',
    'files.title': 'Files and phone backups',
    'files.text':
      'Reports, images and backup files go only where you send them. Your phone’s own system backup may include Hoverbook’s data.',
  },
  es: {
    heading: 'Tu diario se queda contigo',
    intro:
      'Hoverbook no tiene anuncios ni analítica. Como cualquier web, cada servicio de esta lista ve tu dirección IP.',
    'weather.title': 'Meteorología',
    'weather.text':
      'Open-Meteo recibe el lugar que consultas, redondeado a 1 km aproximadamente. NOAA no recibe ninguna ubicación.',
    'maps.title': 'Mapas',
    'maps.text':
      'Mapbox recibe la zona del mapa que miras. Las zonas y los municipios se buscan en tu teléfono.',
    'traffic.title': 'Tráfico aéreo',
    'traffic.text':
      'Mientras una pantalla muestra tráfico, el servidor de la escuela recibe el lugar que consultas. Al proveedor de tráfico solo le llega el área que lo rodea.',
    'campus.title': 'Campus',
    'campus.text':
      'Si inicias sesión, tu usuario y tu contraseña llegan al campus a través del servidor de la escuela. La contraseña nunca se guarda. Tus cursos y tu progreso se guardan en la nube de la escuela (Google Firebase).',
    'cloudBackup.title': 'Copia en la nube',
    'cloudBackup.text':
      'Solo si la activas, los registros de tu diario van a la nube de la escuela (Google Firebase). Las fotos y las rutas, no.',
    'files.title': 'Archivos y copias del teléfono',
    'files.text':
      'Los informes, las imágenes y los archivos de copia solo van adonde tú los envíes. La copia de seguridad del propio teléfono puede incluir los datos de Hoverbook.',
  },
});
