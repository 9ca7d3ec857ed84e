import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

it('acceptance check 4: a long press near an aerodrome lists it with its rule and the disclaimer', async () => {
  const app = await renderApp({ route: { name: 'Zones' } });

  await app.longPressMap({ lat: 40.4, lon: -1.21 });

  expect(await screen.findAllByRole('button', { name: /^Teruel.*, Aerodrome/ })).not.toHaveLength(
    0,
  );
  expect(screen.getAllByText('RD 517/2024, art. 41')).not.toHaveLength(0);
  expect(screen.getByText('Guidance only. Check with the aviation authority.')).toBeOnTheScreen();
});
