import { screen } from '@testing-library/react-native';
import { droneCollection } from '../../src/features/drones/drone.schema';
import { flightCollection } from '../../src/features/flights/flight.schema';
import { buildDrone, buildFlight } from '../builders';
import { renderApp } from '../renderApp';

it('acceptance check 7: flights of 20, 30 and 45 min total 1 h 35 min for their drone', async () => {
  await renderApp({
    route: { name: 'Logbook' },
    seed(database) {
      database
        .getCollection(droneCollection)
        .putEntries([buildDrone(), buildDrone({ id: 'other', name: 'Spare' })]);
      database
        .getCollection(flightCollection)
        .putEntries([
          ...[20, 30, 45].map((durationMin) => buildFlight({ durationMin })),
          buildFlight({ droneId: 'other' }),
        ]);
    },
  });

  expect(screen.getByLabelText('Mini 4 Pro: 1 h 35 min')).toHaveTextContent(/1 h 35 min/);
});
