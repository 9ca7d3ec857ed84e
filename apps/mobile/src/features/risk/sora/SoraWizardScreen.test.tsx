import { screen } from '@testing-library/react-native';
import { buildDrone, buildFlight } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, pressControl } from '../../../../test/user-actions';
import { droneCollection } from '../../drones/drone.schema';
import { flightCollection } from '../../flights/flight.schema';
import { buildSoraAnswers, buildSoraAssessment } from '../__fixtures__/assessment-builders';
import { enterText, listAssessments, selectOption } from '../__fixtures__/screen-actions';
import { findDraft, storeDraft } from '../assessment-draft.service';
import { riskAssessmentCollection } from '../risk-assessment.schema';

const WIZARD_ROUTE = { name: 'SoraWizard', params: { assessmentId: 'sora' } };
const LIST_ROUTE = { name: 'RiskAssessments', params: { kind: 'sora' } };
const NEXT_BUTTON = /^(Continue|See result|See summary)$/;

function renderDraft(step, overrides = {}) {
  const values = {
    ...buildSoraAnswers(),
    dimensionM: '0.6',
    maxSpeedMs: '21',
    takeOffMassKg: '0.95',
    ...overrides,
  };
  return renderApp({
    route: WIZARD_ROUTE,
    seed: (database) => {
      database.getCollection(droneCollection).save(buildDrone());
      storeDraft(database, {
        kind: 'sora',
        assessmentId: 'sora',
        copyId: 'copy',
        name: 'Survey',
        step,
        values,
      });
    },
  });
}

async function advanceSteps(stepCount) {
  for (let index = 0; index < stepCount; index += 1) await pressButton(NEXT_BUTTON);
}

it('saves the method version, every answer and the derived classes', async () => {
  const app = await renderApp({ route: LIST_ROUTE });
  await pressButton('New SORA');

  await enterText('Name', 'Roof survey');
  await pressControl('radio', 'The pilot, at all times');
  await pressControl('radio', 'A camera, sensors or cargo');
  await advanceSteps(1);
  await pressControl('radio', 'Multirotor');
  await enterText(/^Largest dimension/, '0,6');
  await enterText(/^Maximum speed/, '21');
  await enterText(/^Take-off mass/, '0.95');
  await pressControl('radio', 'Homes on large plots');
  await advanceSteps(1);
  await selectOption(/sheltered/, 'Most people are indoors');
  for (const question of [/limit when/, /watch the ground/, /less harmful/])
    await selectOption(question, 'No');
  await advanceSteps(2);
  for (const question of [/whole flight/, /near an airport/, /Is it a transponder/])
    await selectOption(question, 'No');
  await selectOption(/How high/, 'Below 500 ft');
  await selectOption(/What class/, 'Class F or G');
  await selectOption(/urban area/, 'Yes');
  await advanceSteps(1);
  await selectOption(/line-of-sight reduction/, 'Yes');
  await advanceSteps(2);
  await pressButton(/^How populated/);
  await pressControl('radio', 'Villages and scattered homes');
  await pressButton(/^How large/);
  await pressControl('radio', 'None, or under 40,000 people');
  await pressButton(/^Are most people/);
  await pressControl('radio', 'Yes');
  await pressButton('Save assessment');

  expect(app.getRouteName()).toBe('RiskAssessmentDetail');
  expect(listAssessments(app)).toMatchObject([
    {
      name: 'Roof survey',
      methodVersion: 'sora-2.5',
      answers: buildSoraAnswers({
        groundArea: 'sparse',
        m1a: 'low',
        urban: 'yes',
        vlosReduction: 'yes',
        claimedArc: null,
      }),
      grcInitial: 4,
      grcFinal: 3,
      arcInitial: 'c',
      arcResidual: 'b',
      sail: 'II',
    },
  ]);
});

it('blocks a step and names the missing answers', async () => {
  await renderApp({ route: WIZARD_ROUTE });

  await advanceSteps(1);

  expect(screen.getByText('Still to answer: Name, Line of sight, Payload.')).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 8')).toBeOnTheScreen();
});

it('blocks a step with incompatible mitigations', async () => {
  await renderDraft('mitigations', { m1a: 'medium' });

  await pressControl('radio', 'About 90 % fewer people at risk');
  await advanceSteps(1);

  expect(screen.getByText(/can’t be combined with medium sheltering/)).toBeOnTheScreen();
  expect(screen.getByText('Step 3 of 8')).toBeOnTheScreen();
});

it('explains the 250 g rule after the mass is copied from a drone', async () => {
  await renderDraft('intrinsic_grc');

  await pressButton('Mini 4 Pro');

  expect(screen.getByText(/^A drone of 250 g or less/)).toBeOnTheScreen();
});

it('shows the disclaimer on every step', async () => {
  await renderDraft('operation');

  for (let stepNumber = 1; stepNumber <= 8; stepNumber += 1) {
    expect(screen.getByText(`Step ${stepNumber} of 8`)).toBeOnTheScreen();
    expect(screen.getByText(/^Guidance only/)).toBeOnTheScreen();
    if (stepNumber < 8) await advanceSteps(1);
  }
});

it('recomputes the SAIL after an earlier answer changes', async () => {
  await renderDraft('summary');

  await pressButton('Edit Intrinsic ground risk');
  await pressControl('radio', 'Dense city');
  await advanceSteps(5);

  expect(screen.getByText('Your result is SAIL V')).toBeOnTheScreen();
});

it('shows "Outside specific category" for a final GRC above 7', async () => {
  await renderDraft('sail', { dimensionM: '6', groundArea: 'dense' });

  expect(screen.getByText('Outside specific category')).toBeOnTheScreen();
});

it('adds the TMPR, containment and 17 safety objectives in the summary', async () => {
  await renderDraft('summary');

  expect(screen.getByText(/You need a written deconfliction scheme/)).toBeOnTheScreen();
  expect(screen.getByText(/must stay under 50,000 people per km²/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^OSO \d\d$/)).toHaveLength(17);
});

it('opens a linked term in the glossary', async () => {
  const app = await renderDraft('sail');

  await pressControl('link', 'Glossary: SAIL');

  expect(app.getRouteName()).toBe('GlossaryTerm');
});

it('goes to the previous step on back navigation', async () => {
  const app = await renderDraft('final_grc');

  await app.goBack();

  expect(screen.getByText('Step 3 of 8')).toBeOnTheScreen();
});

it('resumes a draft at its step, with unfinished text, after a restart', async () => {
  const app = await renderDraft('operation');
  await advanceSteps(1);
  await enterText(/^Maximum speed/, '17,');

  await app.restart({ route: LIST_ROUTE });
  await pressButton('Survey, Step 2 of 8');

  expect(screen.getByDisplayValue('17,')).toBeOnTheScreen();
});

it('asks before closing when the latest answer could not be stored', async () => {
  const app = await renderDraft('intrinsic_grc');
  await app.setMode('storage', 'failing');
  await enterText(/^Maximum speed/, '17');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('17')).toBeOnTheScreen();
});

describe('a saved SORA that a flight uses', () => {
  const assessment = buildSoraAssessment();

  function renderSavedSora() {
    return renderApp({
      route: { name: 'RiskAssessmentDetail', params: { assessmentId: 'sora' } },
      seed: (database) => {
        database.getCollection(riskAssessmentCollection).putEntries([assessment]);
        database.getCollection(flightCollection).save(buildFlight({ riskAssessmentId: 'sora' }));
      },
    });
  }

  it('is edited as a copy', async () => {
    const app = await renderSavedSora();

    await pressButton('Edit');
    await advanceSteps(1);
    await pressControl('radio', 'Dense city');
    await advanceSteps(6);
    await pressButton('Save as a copy');

    expect(screen.getByText('Farm survey (copy)')).toBeOnTheScreen();
    expect(listAssessments(app)).toMatchObject([assessment, { sail: 'V' }]);
  });

  it('gets no draft when the wizard is closed without a change', async () => {
    const app = await renderSavedSora();

    await pressButton('Edit');
    await advanceSteps(2);
    await pressButton('Close');

    expect(app.getRouteName()).toBe('RiskAssessmentDetail');
    expect(findDraft(app.readDatabase(), 'sora')).toBeUndefined();
  });
});
