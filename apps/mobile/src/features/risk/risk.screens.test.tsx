import { screen } from '@testing-library/react-native';
import { buildDrone, buildFlight } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressAndReadSharedFile } from '../../../test/shared-files';
import { pressButton, pressControl } from '../../../test/user-actions';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { buildHazard, buildMatrixAssessment } from './__fixtures__/assessment-builders';
import { enterText, listAssessments, selectOption } from './__fixtures__/screen-actions';
import { riskAssessmentCollection } from './risk-assessment.schema';

const LIST_ROUTE = { name: 'RiskAssessments', params: { kind: 'matrix' } };
const DETAIL_ROUTE = { name: 'RiskAssessmentDetail', params: { assessmentId: 'matrix' } };
const EDITOR_ROUTE = { name: 'MatrixEditor', params: { assessmentId: 'matrix' } };
const FLIGHT_ROUTE = { name: 'FlightDetail', params: { flightId: 'flight' } };

function renderWithAssessment(route, { riskAssessmentId = null, hazards = [buildHazard()] } = {}) {
  return renderApp({
    route,
    seed: (database) => {
      database.getCollection(droneCollection).save(buildDrone());
      database.getCollection(riskAssessmentCollection).save(buildMatrixAssessment({ hazards }));
      database
        .getCollection(flightCollection)
        .save(buildFlight({ id: 'flight', riskAssessmentId }));
    },
  });
}

function getAttachedId(app) {
  return app.readDatabase().getCollection(flightCollection).get('flight').riskAssessmentId;
}

async function pressMenuAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

async function fillNewMatrix() {
  await enterText('Name', 'Roof survey');
  await pressButton(/^Common hazards/);
  await pressControl('checkbox', /^Loss of the control link/);
  await pressButton('Add 1 hazard');
}

describe('the matrix editor', () => {
  it('saves a hazard with the ratings tapped before and after mitigation', async () => {
    const app = await renderApp({ route: EDITOR_ROUTE });

    await enterText('Name', 'Roof survey');
    await pressButton(/^Your own hazard/);
    await enterText('Hazard', 'Crane');
    await selectOption('Risk before mitigation', 'Occasional, Hazardous: Intolerable, score 16');
    await enterText('Mitigation', 'Stop the crane');
    await selectOption('Risk after mitigation', 'Improbable, Minor: Acceptable, score 4');
    await pressButton('Save hazard');
    await pressButton('Save assessment');

    expect(listAssessments(app)[0].hazards).toMatchObject([
      {
        text: 'Crane',
        likelihood: 4,
        severity: 4,
        mitigation: 'Stop the crane',
        residual: { likelihood: 2, severity: 2 },
      },
    ]);
  });

  it('refuses a hazard without a rating', async () => {
    await renderApp({ route: EDITOR_ROUTE });

    await pressButton(/^Your own hazard/);
    await enterText('Hazard', 'Crane');
    await pressButton('Save hazard');

    expect(screen.getByText('Tap a cell to rate this hazard.')).toBeOnTheScreen();
  });

  it('refuses an assessment whose last hazard was removed', async () => {
    await renderWithAssessment(EDITOR_ROUTE);

    await pressButton(/^Power line/);
    await pressButton('Remove hazard');
    await pressButton('Remove');
    await pressButton('Save assessment');

    expect(screen.getByText('Add at least one hazard before you save.')).toBeOnTheScreen();
  });

  it('shows a failed save and keeps the input', async () => {
    const app = await renderApp({ route: EDITOR_ROUTE });
    await fillNewMatrix();
    await app.setMode('storage', 'failing');

    await pressButton('Save assessment');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Roof survey')).toBeOnTheScreen();
  });

  it('keeps a draft across a restart', async () => {
    const app = await renderApp({ route: EDITOR_ROUTE });
    await fillNewMatrix();

    await app.restart({ route: LIST_ROUTE });
    expect(screen.getByRole('button', { name: 'Roof survey, 1 hazard' })).toBeOnTheScreen();
  });

  it('discards a draft after a confirmation', async () => {
    const app = await renderApp({ route: EDITOR_ROUTE });
    await enterText('Name', 'Roof survey');
    await app.restart({ route: LIST_ROUTE });

    await pressButton('Discard draft Roof survey');
    await pressButton('Discard');

    expect(screen.getByText('No risk matrices yet')).toBeOnTheScreen();
  });
});

describe('a saved assessment', () => {
  it('filters its hazards by the tapped cell', async () => {
    const hazards = [buildHazard(), buildHazard({ id: 'birds', text: 'Birds', residual: null })];
    await renderWithAssessment(DETAIL_ROUTE, { hazards });

    await pressControl('radio', 'Remote, Hazardous: Tolerable, score 12, 1 hazard');

    expect(screen.getByText('Birds')).toBeOnTheScreen();
    expect(screen.queryByText('Power line on the north edge')).toBeNull();
  });

  it('is shared as a PDF under its name', async () => {
    const app = await renderWithAssessment(DETAIL_ROUTE);

    const file = await pressAndReadSharedFile(app, 'Share PDF');

    expect(file.fileName).toBe('Risk matrix - Solar plant inspection.pdf');
  });

  it('is listed under its new name after a rename', async () => {
    const app = await renderWithAssessment(LIST_ROUTE);
    await pressButton(/^Solar plant inspection/);

    await pressMenuAction('Rename');
    await enterText('Name', 'Panels');
    await pressButton('Save');
    await app.goBack();

    expect(screen.getByRole('button', { name: 'Panels, Acceptable · 1 hazard' })).toBeOnTheScreen();
  });

  it('shows the copy after it is duplicated', async () => {
    await renderWithAssessment(DETAIL_ROUTE);

    await pressMenuAction('Duplicate');

    expect(screen.getByText('Solar plant inspection (copy)')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const app = await renderWithAssessment(DETAIL_ROUTE);

    await pressMenuAction('Delete');
    await pressButton('Delete');

    expect(listAssessments(app)).toEqual([]);
  });

  it('stays on the flight that uses it after a request to delete it', async () => {
    const app = await renderWithAssessment(DETAIL_ROUTE, { riskAssessmentId: 'matrix' });

    await pressMenuAction('Delete');
    await pressButton('Archive');
    await app.restart({ route: FLIGHT_ROUTE });

    expect(screen.getByText('Solar plant inspection')).toBeOnTheScreen();
  });

  it('is attached to a flight chosen from the logbook', async () => {
    const app = await renderWithAssessment(DETAIL_ROUTE);

    await pressMenuAction('Attach to a flight');
    await pressButton(/^Solar plant, Cobeña/);

    expect(getAttachedId(app)).toBe('matrix');
  });
});

describe('the assessment section of a flight', () => {
  it('attaches an assessment that was created from its picker', async () => {
    const app = await renderWithAssessment(FLIGHT_ROUTE);

    await pressButton(/^Attach an assessment/);
    await pressButton('New risk matrix');
    await fillNewMatrix();
    await pressButton('Save assessment');
    await app.goBack();

    expect(
      screen.getByRole('button', { name: 'Roof survey, Acceptable · 1 hazard' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 'matrix'],
    ['Remove', null],
  ])('after "%s" in the detach confirmation, refers to %s', async (buttonName, expectedId) => {
    const app = await renderWithAssessment(FLIGHT_ROUTE, { riskAssessmentId: 'matrix' });

    await pressButton('Change');
    await pressControl('radio', 'No assessment');
    await pressButton(buttonName);

    expect(getAttachedId(app)).toBe(expectedId);
  });

  it('reports an attached assessment that is not on the device', async () => {
    await renderWithAssessment(FLIGHT_ROUTE, { riskAssessmentId: 'absent' });

    expect(screen.getByText('Assessment not available')).toBeOnTheScreen();
  });
});
