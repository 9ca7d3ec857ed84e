import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hoverbook/core/time';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { loadCompletedPreFlightSample } from '../../../dev/sample-data/flight-mode.sample';
import { buildDrone, TEST_NOW } from '../../../test/builders';
import { buildForecastSource } from '../../../test/forecast-builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/user-actions';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { buildMatrixAssessment } from '../risk/__fixtures__/assessment-builders';
import { riskAssessmentCollection } from '../risk/risk-assessment.schema';

function renderBriefing({ isChecklistComplete = true, ...options } = {}) {
  return renderApp({
    route: { name: 'Flight' },
    seed(database) {
      database.getCollection(droneCollection).save(buildDrone());
      database
        .getCollection(riskAssessmentCollection)
        .save(buildMatrixAssessment({ id: 'roof', name: 'Roof survey' }));
      if (isChecklistComplete)
        loadCompletedPreFlightSample({ database, nowMs: Date.parse(TEST_NOW) });
    },
    ...options,
  });
}

async function performFlight(app, durationMs) {
  await app.swipe('start-flight');
  await app.advanceClock(durationMs);
  await app.swipe('end-flight');
}

function readFlights(app) {
  return app.readDatabase().getCollection(flightCollection).list();
}

describe('starting', () => {
  it('records the briefing at take-off', async () => {
    const app = await renderBriefing();
    await pressControl('radio', 'Training');
    await pressButton(/^Risk assessment/);
    await pressControl('radio', /^Roof survey/);

    await app.swipe('start-flight');

    expect(readFlights(app)).toMatchObject([
      {
        startAt: TEST_NOW,
        lat: 40.5712,
        operationType: 'training',
        weatherSnapshot: {
          verdict: 'go',
          heightM: 60,
          windKmh: 11.6,
          wind10mKmh: 9,
          fetchedAt: TEST_NOW,
        },
        zoneSnapshot: { restrictions: expect.any(Array) },
        checklistRunIds: [expect.any(String)],
        riskAssessmentId: 'roof',
        acknowledgedWarnings: [],
      },
    ]);
  });

  it('warns in flight that the data is for a fallback location', async () => {
    const app = await renderBriefing({ modes: { gps: 'denied' } });

    await app.swipe('start-flight');

    expect(screen.getByText(/Traffic, weather and zones are for “Madrid”/)).toBeOnTheScreen();
  });

  it('asks once about No-go and an incomplete checklist, and records both', async () => {
    const forecastSource = buildForecastSource({ 9: { windKmh: 40 } });
    const app = await renderBriefing({
      isChecklistComplete: false,
      dependencies: { forecastSource },
    });

    await app.swipe('start-flight');
    await pressButton('Start anyway');

    expect(readFlights(app)).toMatchObject([
      { acknowledgedWarnings: ['weather_no_go', 'checklist_incomplete'] },
    ]);
  });

  it('starts nothing if the pilot cancels the confirmation', async () => {
    const app = await renderBriefing({ isChecklistComplete: false });

    await app.swipe('start-flight');
    await pressButton('Cancel');

    expect(readFlights(app)).toEqual([]);
  });

  it('creates one flight from a double swipe', async () => {
    const app = await renderBriefing({ isChecklistComplete: false });

    await app.swipe('start-flight');
    await app.swipe('start-flight');
    await pressButton('Start anyway');

    expect(readFlights(app)).toHaveLength(1);
  });

  it('waits for neither the network nor GPS', async () => {
    const app = await renderBriefing({ modes: { weather: 'slow', gps: 'slow' } });

    await app.swipe('start-flight');

    expect(screen.getByLabelText('Flight time: 00:00')).toBeOnTheScreen();
  });

  it('adopts a GPS fix and a forecast that arrive just after take-off', async () => {
    const app = await renderBriefing({ modes: { gps: 'slow' } });
    await app.swipe('start-flight');
    await app.advanceClock(8 * SECOND_MS);

    await app.setMode('gps', 'normal');

    expect(readFlights(app)).toMatchObject([
      {
        lat: 40.5712,
        weatherSnapshot: { verdict: 'unknown', fetchedAt: '2027-02-16T08:41:08.000Z' },
      },
    ]);
  });

  it('shows a failed save and stays on the briefing', async () => {
    const app = await renderBriefing();
    await app.setMode('storage', 'failing');

    await app.swipe('start-flight');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Swipe to start flight')).toBeOnTheScreen();
  });

  it('keeps the checklist of a discarded false start for the next take-off', async () => {
    const app = await renderBriefing();
    await app.swipe('start-flight');
    const [{ checklistRunIds }] = readFlights(app);
    await pressButton('Discard flight');
    await pressButton('Discard');
    await app.advanceClock(MINUTE_MS);

    await app.swipe('start-flight');

    expect(readFlights(app)).toMatchObject([
      { startAt: '2027-02-16T08:42:00.000Z', checklistRunIds },
    ]);
  });
});

describe('closing', () => {
  it('saves the flight with the time of the end swipe', async () => {
    const app = await renderBriefing();
    await performFlight(app, 27 * MINUTE_MS);
    await app.advanceClock(10 * MINUTE_MS);

    fireEvent.changeText(screen.getByLabelText('Remarks'), 'Two cracked panels');
    await pressButton('Increase: Batteries used');
    await pressButton('Save flight');

    expect(readFlights(app)).toMatchObject([
      { status: 'completed', durationMin: 27, remarks: 'Two cracked panels', batteries: 2 },
    ]);
    expect(app.getRouteName()).toBe('Logbook');
  });

  it('keeps the form across a restart', async () => {
    const app = await renderBriefing();
    await performFlight(app, 27 * MINUTE_MS);
    await userEvent.paste(screen.getByLabelText('Remarks'), 'Two cracked panels');

    await app.restart({ route: { name: 'Flight' } });
    await pressButton('Finish logging this flight');

    expect(screen.getByLabelText('Remarks')).toHaveDisplayValue('Two cracked panels');
  });

  it('does not save a flight of over two hours with an unconfirmed landing time', async () => {
    const app = await renderBriefing();
    await performFlight(app, 5 * HOUR_MS);

    await pressButton('Save flight');

    expect(screen.getAllByText('Confirm the landing time or change it.')[0]).toBeOnTheScreen();
    expect(readFlights(app)).toMatchObject([{ status: 'in_progress' }]);
  });

  it('saves a corrected landing time', async () => {
    const app = await renderBriefing();
    await performFlight(app, 5 * HOUR_MS);
    app.device.pickedWallClockMs = Date.parse('2027-02-16T10:11:00Z');

    await pressButton(/^Landing, time/);
    await pressButton(/^done$/i);
    await pressButton('Save flight');

    expect(readFlights(app)).toMatchObject([{ status: 'completed', durationMin: 30 }]);
  });

  it('saves the entered landing time after the clock was set back', async () => {
    const app = await renderBriefing();
    await performFlight(app, -HOUR_MS);
    app.device.pickedWallClockMs = Date.parse('2027-02-16T10:11:00Z');

    await pressButton(/^Landing, time/);
    await pressButton(/^done$/i);
    await pressButton('Save flight');

    expect(readFlights(app)).toMatchObject([{ status: 'completed', durationMin: 30 }]);
  });

  it('asks the pilot to check a site that GPS never confirmed', async () => {
    const app = await renderBriefing({ modes: { gps: 'denied' } });

    await performFlight(app, 27 * MINUTE_MS);

    expect(screen.getByText(/There was no GPS position at take-off/)).toBeOnTheScreen();
  });

  it('offers the application report after an agro flight', async () => {
    const app = await renderBriefing();
    await pressControl('radio', 'Agro');
    await performFlight(app, 27 * MINUTE_MS);

    await pressButton('Save flight');
    await pressButton('Write report');

    expect(app.getRouteName()).toBe('AgroReport');
  });
});
