import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  AGRO_DRONE,
  buildAgroFlight,
  buildAgroReport,
  buildDetailedAgroReport,
} from '../../src/features/agro/__fixtures__/agro-builders';
import { agroDraftsValue } from '../../src/features/agro/agro-draft.schema';
import { type AgroReport, agroReportCollection } from '../../src/features/agro/agro-report.schema';
import { droneCollection } from '../../src/features/drones/drone.schema';
import { type Flight, flightCollection } from '../../src/features/flights/flight.schema';
import { buildWeatherSnapshot } from '../builders';
import { parseCsvRecords } from '../csv';
import { FULL_DISCLAIMER, readPdfPages } from '../pdf';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../renderApp';
import { pressAndReadSharedFile } from '../shared-files';
import { pressButton, pressControl } from '../user-actions';

const FLIGHT = buildAgroFlight({
  weatherSnapshot: buildWeatherSnapshot({ wind10mKmh: 9, windKmh: 11.6 }),
});
const NEXT_FLIGHT = buildAgroFlight({ id: 'next-flight', startAt: '2027-02-13T09:00:00.000Z' });

interface AgroOptions {
  flights?: Flight[];
  reports?: AgroReport[];
  route?: RenderAppOptions['route'];
}

function openAgro({
  flights = [FLIGHT, NEXT_FLIGHT],
  reports = [],
  route = { name: 'AgroReport', params: { flightId: FLIGHT.id } },
}: AgroOptions = {}) {
  return renderApp({
    route,
    seed(database) {
      database.getCollection(droneCollection).save(AGRO_DRONE);
      database.getCollection(flightCollection).putEntries(flights);
      database.getCollection(agroReportCollection).putEntries(reports);
    },
  });
}

function openNextFlightReport(reports: AgroReport[] = []) {
  return openAgro({ reports, route: { name: 'AgroReport', params: { flightId: NEXT_FLIGHT.id } } });
}

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function fillSimpleReport() {
  enterText('Grower', 'Test Farm');
  enterText('Crop', 'Olive');
  enterText('Product', 'Foliar feed');
  enterText('Plot name', 'North');
  enterText('Area', '10');
  enterText('Dose', '2');
}

function listStoredReports(app: RenderedApp) {
  return app.readDatabase().getCollection(agroReportCollection).list();
}

it('acceptance check 8: a plot of 10 ha at 2 L/ha totals 20 L on screen and in the PDF', async () => {
  const app = await openAgro();

  fillSimpleReport();
  expect(screen.getByText('20 L')).toBeOnTheScreen();

  await pressButton('Save report');
  const { text: html } = await pressAndReadSharedFile(app, 'Share PDF');
  const pageTexts = await act(() => readPdfPages(html));

  expect(pageTexts).toHaveLength(1);
  expect(pageTexts[0]).toContain('Total 10 ha 20 L');
  expect(pageTexts[0]).toContain(FULL_DISCLAIMER.en);
});

describe('the agro form', () => {
  it('does not save a plot of 0 ha', async () => {
    const app = await openAgro();
    fillSimpleReport();
    enterText('Area', '0');

    await pressButton('Save report');

    expect(screen.getByText('Enter a number above 0.')).toBeOnTheScreen();
    expect(listStoredReports(app)).toEqual([]);
  });

  it('totals a further product in its own unit', async () => {
    await openAgro();
    fillSimpleReport();

    await pressButton('Add product');
    enterText('Dose on every plot', '1,5');
    await userEvent.press(screen.getAllByRole('radio', { name: 'kg/ha' })[1]);

    expect(screen.getByText('20 L · 15 kg')).toBeOnTheScreen();
  });

  it('starts a further plot with the previous dose', async () => {
    await openAgro();
    fillSimpleReport();

    await pressButton('Add plot');
    fireEvent.changeText(screen.getAllByLabelText('Area')[1], '5');

    expect(screen.getByText('30 L')).toBeOnTheScreen();
  });

  it('links a further flight', async () => {
    const app = await openAgro();
    fillSimpleReport();

    await pressButton('Link more flights');
    await pressControl('checkbox', /10:00/);
    await pressButton('Done');
    await pressButton('Save report');

    expect(listStoredReports(app)).toMatchObject([{ additionalFlightIds: ['next-flight'] }]);
  });

  it('opens the legal section when one of its fields is invalid', async () => {
    await openAgro();
    await pressButton(/Legal record/);
    enterText('BBCH stage', '120');
    await pressButton(/Legal record/);

    await pressButton('Save report');

    expect(screen.getByText('Enter 99 or less.')).toBeOnTheScreen();
  });

  it('fills the area of a suggested plot', async () => {
    await openNextFlightReport([buildAgroReport()]);

    await pressButton('Use Test Farm');
    await pressButton('Use North');

    expect(screen.getByLabelText('Area')).toHaveDisplayValue('10');
  });

  it('shows the authorisation number of a suggested product', async () => {
    await openNextFlightReport([buildDetailedAgroReport()]);

    await pressButton('Use Copper');

    expect(screen.getByLabelText('Authorisation number')).toHaveDisplayValue('TEST-00002');
  });
});

describe('the conditions', () => {
  it('start from the forecast wind near the ground', async () => {
    await openAgro();

    expect(screen.getByLabelText('Ground wind')).toHaveDisplayValue('9');
    expect(screen.getByText('Forecast at 10 m')).toBeOnTheScreen();
  });

  it('stay empty and unassessed for a flight without weather', async () => {
    await openNextFlightReport();

    expect(screen.getByLabelText('Ground wind')).toHaveDisplayValue('');
    expect(screen.getByText('Wind not recorded')).toBeOnTheScreen();
  });

  it('warn about drift above 3 m/s', async () => {
    await openAgro();

    enterText('Ground wind', '12');

    expect(screen.getByText('Increased drift')).toBeOnTheScreen();
  });

  it('count only the edited value as measured', async () => {
    const app = await openAgro();
    fillSimpleReport();

    enterText('Ground wind', '7');
    await pressButton('Save report');

    expect(listStoredReports(app)).toMatchObject([
      { windKmh: 7, forecastConditionNames: ['windDirectionDeg', 'tempC', 'humidityPct'] },
    ]);
  });

  it('can return to the forecast', async () => {
    await openAgro();
    enterText('Ground wind', '7');

    await pressButton('Use the forecast values');

    expect(screen.getByLabelText('Ground wind')).toHaveDisplayValue('9');
  });
});

describe('a draft', () => {
  it('survives a restart', async () => {
    const app = await openAgro();
    enterText('Area', '4,3');

    await app.restart({ route: { name: 'AgroReports' } });
    await pressButton(/Unfinished report/);

    expect(screen.getByLabelText('Area')).toHaveDisplayValue('4,3');
  });

  it('records the removal of a plot', async () => {
    const report = buildDetailedAgroReport();
    const route = { name: 'AgroReportForm', params: { reportId: report.id } } as const;
    const app = await openAgro({ reports: [report], route });

    await pressButton('Remove plot 1');
    await pressButton('Remove');
    await app.restart({ route });

    expect(screen.getByLabelText('Plot name')).toHaveDisplayValue('Cañada');
  });

  it('is not created by opening the form', async () => {
    const app = await openAgro();

    expect(app.readDatabase().getValue(agroDraftsValue).get()).toEqual([]);
  });

  it('can be discarded', async () => {
    const app = await openAgro();
    enterText('Grower', 'Test Farm');
    await app.restart({ route: { name: 'AgroReport', params: { flightId: FLIGHT.id } } });

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(app.readDatabase().getValue(agroDraftsValue).get()).toEqual([]);
  });

  it('that cannot be stored is not left without a question', async () => {
    const app = await openAgro();
    await app.setMode('storage', 'failing');
    enterText('Grower', 'Test Farm');

    await app.goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a saved report', () => {
  it('is updated in place by an edit', async () => {
    const app = await openAgro({ reports: [buildAgroReport()] });

    await pressButton('Edit');
    enterText('Crop', 'Almond');
    await pressButton('Save report');

    expect(listStoredReports(app)).toMatchObject([{ crop: 'Almond' }]);
  });

  it('is shared as a CSV file', async () => {
    const app = await openAgro({ reports: [buildAgroReport()] });

    const file = await pressAndReadSharedFile(app, 'Share CSV');

    expect(file.fileName).toBe('Application report - 2027-02-13 - Test Farm.csv');
    expect(parseCsvRecords(file.text)).toMatchObject([{ Quantity: '20' }]);
  });

  it('is deleted after a confirmation', async () => {
    const app = await openAgro({ reports: [buildAgroReport()] });

    await pressButton('Delete report');
    await pressButton('Delete');

    expect(listStoredReports(app)).toEqual([]);
  });

  it('opens from the list after its flight is deleted', async () => {
    await openAgro({ flights: [], reports: [buildAgroReport()], route: { name: 'AgroReports' } });

    await pressButton(/Test Farm, 13 Feb 2027/);

    expect(screen.getByText('No longer in the logbook')).toBeOnTheScreen();
  });

  it('opens from the detail of its flight', async () => {
    const route = { name: 'FlightDetail', params: { flightId: FLIGHT.id } } as const;
    await openAgro({ reports: [buildAgroReport()], route });

    await pressButton(/Test Farm/);

    expect(screen.getByText('10 ha × 2 L/ha')).toBeOnTheScreen();
  });
});
