import { screen } from '@testing-library/react-native';
import { TOKEN_REF } from '../../src/features/auth/session.schema';
import { submitSignInForm } from '../campus-actions';
import { renderApp } from '../renderApp';
import { pressButton } from '../user-actions';

it('acceptance check 11: a wrong password shows an inline error and stores no session', async () => {
  const app = await renderApp({ route: { name: 'Campus' } });

  await submitSignInForm('wrong');

  expect(await screen.findByText('Wrong username or password.')).toBeOnTheScreen();
  expect(app.storage.account.getAllKeys()).toEqual([]);
  expect(await app.dependencies.secureStore.getItem(TOKEN_REF)).toBeNull();
});

it('acceptance check 12: offline, the courses show the last synced data read-only', async () => {
  const app = await renderApp({ route: { name: 'Campus' } });
  await submitSignInForm();
  await screen.findByText('Open category A2');

  await app.setMode('network', 'offline');
  await app.restart({ route: { name: 'Campus' } });

  expect(screen.getByText('Offline · read-only')).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced \d+ Feb 2027/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();

  await pressButton(/^Agricultural spraying/);
  await pressButton('Continue');

  expect(await screen.findByText(/^Drift is spray that lands outside/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark as complete' })).toBeDisabled();
});
