import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { loadCampusSample, loadLastQuestionSample } from '../../../dev/sample-data/campus.sample';
import { submitSignInForm } from '../../../test/campus-actions';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/user-actions';

const CAMPUS_TAB = { name: 'Campus' };

function renderSignedIn(route, { modes = {}, loadSample = loadCampusSample } = {}) {
  return renderApp({
    route,
    modes,
    seed: (database, { getNowMs }) => loadSample({ database, nowMs: getNowMs() }),
  });
}

function createLessonRoute(lessonId) {
  return { name: 'Lesson', params: { lessonId } };
}

function setPlayerState(app, state) {
  return act(async () => app.device.videoPlayers.at(-1).store.setState(state));
}

describe('sign-in', () => {
  it.each([
    ['offline', /^You’re offline/],
    ['failing', /^The campus is unavailable/],
    ['denied', /^Your account needs attention/],
  ])('has its own message when the service is %s', async (mode, message) => {
    await renderApp({ route: CAMPUS_TAB, modes: { auth: mode } });

    await submitSignInForm();

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('reports too many attempts', async () => {
    await renderApp({ route: CAMPUS_TAB });

    for (let index = 0; index < 6; index += 1) await submitSignInForm('wrong');

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });

  it('asks for each empty field', async () => {
    await renderApp({ route: CAMPUS_TAB });

    await pressButton('Sign in');

    expect(await screen.findByText('Enter your campus username.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('is replaced by an explanation in a build without a campus', async () => {
    await renderApp({
      route: CAMPUS_TAB,
      dependencies: { auth: { isConfigured: false, signOut: jest.fn() } },
    });

    expect(screen.getByText('The campus isn’t connected')).toBeOnTheScreen();
  });

  it('renews an expired session, whose courses stay visible', async () => {
    const app = await renderSignedIn(CAMPUS_TAB, { modes: { campus: 'denied' } });
    expect(screen.getByText('Open category A2')).toBeOnTheScreen();
    await app.setMode('campus', 'normal');

    await pressButton('Sign in again');
    await submitSignInForm();

    expect(await screen.findByText('Open category A2')).toBeOnTheScreen();
    expect(screen.queryByText(/session has ended/)).toBeNull();
  });
});

describe('the signed-in campus', () => {
  it('opens the next live class', async () => {
    const app = await renderSignedIn(CAMPUS_TAB);

    await pressButton('Join');

    expect(app.device.openedUrls).toEqual(['https://meet.example.com/class-214']);
  });

  it('shows why a lesson is locked', async () => {
    await renderSignedIn({ name: 'Course', params: { courseId: '2' } });

    expect(screen.getByText(/Reading a METAR is marked complete/)).toBeOnTheScreen();
  });

  it('updates the course progress when a lesson is completed', async () => {
    const app = await renderSignedIn(createLessonRoute('303'));

    await pressButton('Mark as complete');
    await app.navigate('Course', { courseId: '3' });

    expect(await screen.findByText('37 %')).toBeOnTheScreen();
  });

  it('keeps a lesson incomplete when the request fails', async () => {
    await renderSignedIn(createLessonRoute('303'), { modes: { campus: 'failing' } });

    await pressButton('Mark as complete');

    expect(await screen.findByText(/^The campus is unavailable/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark as complete' })).toBeEnabled();
  });

  it('opens a quiz on the campus website', async () => {
    const app = await renderSignedIn(createLessonRoute('213'));

    await pressButton('Open on the campus');

    expect(app.device.openedUrls).toEqual(['https://campus.example.com/mod/view.php?id=213']);
  });

  it('links to the website for a document that fails to download', async () => {
    const route = { name: 'LessonDocument', params: { lessonId: '208' } };
    const app = await renderSignedIn(route, { modes: { campus: 'failing' } });

    await pressButton('Open on the campus');

    expect(app.device.openedUrls).toEqual(['https://campus.example.com/mod/view.php?id=208']);
  });

  it('shows a cached image offline', async () => {
    const app = await renderSignedIn(createLessonRoute('203'));
    await screen.findByLabelText(/away from people$/);

    await app.setMode('network', 'offline');
    await app.restart({ route: createLessonRoute('203') });

    expect(await screen.findByLabelText(/away from people$/)).toBeOnTheScreen();
  });

  it('shares a cached certificate offline', async () => {
    const route = { name: 'Certificate', params: { certificateId: '216' } };
    const app = await renderSignedIn(route);
    await screen.findByRole('button', { name: 'Share' });
    await app.setMode('network', 'offline');
    await app.restart({ route });

    await pressButton('Share');

    expect(app.device.sharedFiles).toMatchObject([
      { mimeType: 'application/pdf', text: expect.stringMatching(/^%PDF-/) },
    ]);
  });
});

describe('an interactive video', () => {
  const route = createLessonRoute('210');

  it('asks its question in full screen and gives feedback', async () => {
    const app = await renderSignedIn(route);
    await pressButton('Full screen');

    await setPlayerState(app, { positionS: 8, isPlaying: true });
    await userEvent.press(screen.getByRole('radio', { name: 'True' }));
    await pressButton('Check answer');

    expect(app.getRouteName()).toBe('VideoFullScreen');
    expect(screen.getByText(/Friction with the ground/)).toBeOnTheScreen();
  });

  it.each(['slidingComplete', 'valueChange'])(
    'stops a seek by %s at the unanswered question',
    async (eventName) => {
      await renderSignedIn(route);

      fireEvent(await screen.findByLabelText('Video position'), eventName, 25);

      expect(await screen.findByText('Question 1 of 3')).toBeOnTheScreen();
    },
  );

  it('resumes after a restart', async () => {
    const app = await renderSignedIn(route);
    await setPlayerState(app, { positionS: 6 });

    await app.restart({ route });

    expect(await screen.findByText('00:06 / 00:30')).toBeOnTheScreen();
  });

  it('reloads at the same position after a playback failure', async () => {
    const app = await renderSignedIn(route);
    await setPlayerState(app, { positionS: 3, status: 'error' });

    await pressButton('Try again');

    expect(await screen.findByText('00:03 / 00:30')).toBeOnTheScreen();
  });

  it('retries a rejected submission on request', async () => {
    const app = await renderSignedIn(route, { loadSample: loadLastQuestionSample });
    await userEvent.press(await screen.findByRole('checkbox', { name: /^Keep clear/ }));
    await pressButton('Check answer');
    await pressButton('Continue video');
    await app.setMode('campus', 'failing');
    await setPlayerState(app, { positionS: 30, hasEnded: true, isPlaying: false });
    await app.setMode('campus', 'normal');

    await pressButton('Send again');

    expect(await screen.findByText('Your result is saved on the campus.')).toBeOnTheScreen();
    expect(screen.getByText('Points: 3 of 4')).toBeOnTheScreen();
  });

  it('opens the campus for a YouTube source', async () => {
    const app = await renderSignedIn(createLessonRoute('212'));

    await pressButton('Open on the campus');

    expect(app.device.openedUrls).toEqual(['https://campus.example.com/mod/view.php?id=212']);
  });
});
