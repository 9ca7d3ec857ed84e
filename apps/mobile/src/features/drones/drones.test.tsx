import { fireEvent, screen } from '@testing-library/react-native';
import { buildDrone, buildFlight } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/user-actions';
import { flightCollection } from '../flights/flight.schema';
import { droneCollection } from './drone.schema';

function renderDrones(drones, flights = []) {
  return renderApp({
    route: { name: 'Drones' },
    seed(database) {
      database.getCollection(droneCollection).putEntries(drones);
      database.getCollection(flightCollection).putEntries(flights);
    },
  });
}

function readDrones(app) {
  return app.readDatabase().getCollection(droneCollection).list();
}

async function choosePreset() {
  await pressButton(/^Choose your model/);
  fireEvent.changeText(screen.getByRole('searchbox'), 'air 3s');
  await pressButton(/^DJI Air 3S/);
}

it('saves a preset with an edited limit', async () => {
  const app = await renderApp({ route: { name: 'DroneForm' } });
  await choosePreset();
  fireEvent.changeText(screen.getByLabelText('Min temperature'), '-5');

  await pressButton('Save drone');

  expect(readDrones(app)).toMatchObject([
    { name: 'Air 3S', classMark: 'C1', maxWindKmh: 43, minTempC: -5 },
  ]);
});

it('prompts the pilot to check the manual after choosing a preset', async () => {
  await renderApp({ route: { name: 'DroneForm' } });

  await choosePreset();

  expect(screen.getByText(/Check them against your drone’s manual/)).toBeOnTheScreen();
});

it('asks before it discards a chosen preset', async () => {
  const app = await renderApp({ route: { name: 'DroneForm' } });
  await choosePreset();

  await app.goBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('marks every empty required field', async () => {
  await renderApp({ route: { name: 'DroneForm' } });

  await pressButton('Save drone');

  expect(await screen.findAllByText('Fill in this field.')).toHaveLength(6);
});

it('deletes a drone that has no flights', async () => {
  const app = await renderDrones([buildDrone()]);
  await pressButton(/^Mini 4 Pro/);
  await pressButton('Delete');

  await pressButton('Delete');

  expect(readDrones(app)).toEqual([]);
});

it('archives a drone that has flights', async () => {
  const app = await renderDrones([buildDrone()], [buildFlight()]);
  await pressButton(/^Mini 4 Pro/);
  await pressButton('Delete');

  await pressButton('Archive');

  expect(readDrones(app)).toMatchObject([{ archived: true }]);
});

it('restores an archived drone with its hours', async () => {
  await renderDrones([buildDrone({ archived: true })], [buildFlight()]);
  await pressButton(/^Mini 4 Pro/);

  await pressButton('Restore');

  expect(screen.getByRole('button', { name: /27 min flown, Active$/ })).toBeOnTheScreen();
});

it('changes the active drone', async () => {
  await renderDrones([
    buildDrone(),
    buildDrone({ id: 'second', name: 'Spare', createdAt: '2027-01-02T12:00:00.000Z' }),
  ]);
  await pressButton(/^Spare/);

  await pressButton('Make active');

  expect(screen.getByRole('button', { name: /^Spare.*Active$/ })).toBeOnTheScreen();
});
