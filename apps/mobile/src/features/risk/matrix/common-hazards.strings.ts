import { defineStrings } from '../../../i18n/strings';

export const commonHazardStrings = defineStrings('commonHazards', {
  en: {
    people: 'Uninvolved people enter the flight area',
    'people.mitigation':
      'Cordon off the take-off area and post an observer. Move away or land if anyone approaches.',
    aircraft: 'A crewed aircraft flies low nearby',
    'aircraft.mitigation':
      'Check zones and NOTAMs, keep watching the sky, and descend and give way at once.',
    obstacles: 'Collision with power lines or obstacles',
    'obstacles.mitigation':
      'Walk the site, mark cables and masts, and set the return height above the tallest one.',
    link: 'Loss of the control link',
    'link.mitigation':
      'Set return-to-home as the failsafe, confirm the home point and keep a clear line to the drone.',
    gnss: 'GNSS or compass interference',
    'gnss.mitigation':
      'Check the Kp index and satellite count, take off away from metal and be ready to fly manually.',
    battery: 'The battery runs out or fails in flight',
    'battery.mitigation':
      'Use charged, undamaged batteries, check cell voltages and land with at least 30 %.',
    propulsion: 'Motor or propeller failure',
    'propulsion.mitigation':
      'Inspect motors and propellers, do a low hover check and plan a route clear of people.',
    wind: 'Gusts above the drone’s limit',
    'wind.mitigation':
      'Check the forecast at flying height, measure on site and fly the outward leg into the wind.',
    visibility: 'Rain, fog or losing sight of the drone',
    'visibility.mitigation':
      'Set a maximum distance, keep the sun behind you and land as soon as the weather closes in.',
    birds: 'Bird strike or disturbing wildlife',
    'birds.mitigation': 'Keep away from nests and flocks. Move off and land if birds react.',
    fatigue: 'Pilot fatigue or distraction',
    'fatigue.mitigation':
      'Plan breaks, shade and water. Let another crew member deal with onlookers.',
    fire: 'Battery fire on the ground',
    'fire.mitigation':
      'Charge in the shade, away from dry vegetation. Carry a fire-resistant bag and an extinguisher.',
    drift: 'Spray drifts onto people, water or other crops',
    'drift.mitigation':
      'Spray only in wind up to 3 m/s, use coarse droplets and leave the buffer strips untreated.',
    exposure: 'Crew exposed to the spray product',
    'exposure.mitigation':
      'Wear the protection on the label, stand upwind and keep clean water and a spill kit at hand.',
  },
  es: {
    people: 'Personas no participantes entran en la zona de vuelo',
    'people.mitigation':
      'Acordona la zona de despegue y sitúa a un observador. Aléjate o aterriza si alguien se acerca.',
    aircraft: 'Una aeronave tripulada vuela bajo en las cercanías',
    'aircraft.mitigation':
      'Consulta zonas y NOTAM, vigila el cielo, y desciende y cede el paso de inmediato.',
    obstacles: 'Colisión con líneas eléctricas u obstáculos',
    'obstacles.mitigation':
      'Recorre la zona, localiza cables y antenas y fija la altura de regreso por encima del más alto.',
    link: 'Pérdida del enlace de mando',
    'link.mitigation':
      'Configura el regreso automático, confirma el punto de origen y evita obstáculos entre el dron y tú.',
    gnss: 'Interferencias en el GNSS o la brújula',
    'gnss.mitigation':
      'Revisa el índice Kp y los satélites, despega lejos de metales y prepárate para volar en manual.',
    battery: 'La batería se agota o falla en vuelo',
    'battery.mitigation':
      'Usa baterías cargadas y sin daños, revisa las celdas y aterriza con al menos un 30 %.',
    propulsion: 'Fallo de un motor o una hélice',
    'propulsion.mitigation':
      'Inspecciona motores y hélices, haz un estacionario bajo y planifica una ruta sin personas.',
    wind: 'Rachas por encima del límite del dron',
    'wind.mitigation':
      'Consulta la previsión a la altura de vuelo, mide en el lugar y haz la ida contra el viento.',
    visibility: 'Lluvia, niebla o perder de vista el dron',
    'visibility.mitigation':
      'Fija una distancia máxima, ten el sol a la espalda y aterriza en cuanto empeore el tiempo.',
    birds: 'Choque con aves o molestias a la fauna',
    'birds.mitigation': 'Evita nidos y bandadas. Aléjate y aterriza si las aves reaccionan.',
    fatigue: 'Fatiga o distracción del piloto',
    'fatigue.mitigation':
      'Prevé descansos, sombra y agua. Deja que otra persona del equipo atienda a los curiosos.',
    fire: 'Incendio de una batería en tierra',
    'fire.mitigation':
      'Carga a la sombra y lejos de vegetación seca. Lleva una bolsa ignífuga y un extintor.',
    drift: 'Deriva del producto hacia personas, agua u otros cultivos',
    'drift.mitigation':
      'Trata solo con viento de hasta 3 m/s, usa gota gruesa y respeta las bandas de seguridad.',
    exposure: 'Exposición del equipo al producto',
    'exposure.mitigation':
      'Usa la protección de la etiqueta, colócate a barlovento y ten a mano agua limpia y un kit de derrames.',
  },
});
