import { HOUR_MS } from '@hoverbook/core/time';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { buildDrone, buildFlight, TEST_NOW } from '../../../test/builders';
import { buildRun, buildTemplate } from '../../../test/checklist-builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/user-actions';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { checklistRunCollection, checklistTemplateCollection } from './checklist.schema';

const LIST_ROUTE = { name: 'Checklists' };
const RUN_ROUTE = { name: 'ChecklistRun', params: { templateId: 'template', flightId: null } };
const EDITOR_ROUTE = { name: 'ChecklistEditor', params: { templateId: 'template' } };
const COMPLETE_RUN = buildRun({ checked: ['propellers', 'battery'], completedAt: TEST_NOW });

function renderRoute(route, { template = buildTemplate(), run, flight } = {}) {
  return renderApp({
    route,
    seed(database) {
      database.getCollection(droneCollection).save(buildDrone());
      database.getCollection(checklistTemplateCollection).save(template);
      if (run) database.getCollection(checklistRunCollection).save(run);
      if (flight) database.getCollection(flightCollection).save(flight);
    },
  });
}

function readTemplates(app) {
  return app.readDatabase().getCollection(checklistTemplateCollection).list();
}

function readItemTexts(app) {
  return readTemplates(app)[0].items.map(({ text }) => text);
}

describe('running a checklist', () => {
  it('restores the checked items after a restart', async () => {
    const app = await renderRoute(RUN_ROUTE);
    await pressControl('checkbox', 'Battery');

    await app.restart({ route: RUN_ROUTE });

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Battery');
  });

  it('offers a new post-flight run after an incomplete one has expired', async () => {
    const route = { name: 'FlightDetail', params: { flightId: 'flight' } };
    const run = buildRun({ phase: 'post', flightId: 'flight', checked: ['battery'] });
    const app = await renderRoute(route, { run, flight: buildFlight({ id: 'flight' }) });
    await app.advanceClock(3 * HOUR_MS);

    await pressButton(/^Post-flight checklist/);

    expect(app.getRouteName()).toBe('ChecklistRun');
  });

  it('shows Complete only after the last required item', async () => {
    await renderRoute(RUN_ROUTE, { run: buildRun({ checked: ['propellers', 'lights'] }) });
    expect(screen.getByText('1 required left')).toBeOnTheScreen();

    await pressControl('checkbox', 'Battery');

    expect(screen.getByText('Complete')).toBeOnTheScreen();
  });

  it('leaves an item unchecked and says so when the write fails', async () => {
    const app = await renderRoute(RUN_ROUTE);
    await app.setMode('storage', 'failing');

    await pressControl('checkbox', 'Battery');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Battery' })).not.toBeChecked();
  });

  it('starts again with the current items of an edited template', async () => {
    const template = buildTemplate({ items: buildTemplate().items.slice(0, 1) });
    await renderRoute(RUN_ROUTE, { template, run: COMPLETE_RUN });

    await pressButton('Start again');
    await pressButton('Start again');

    expect(await screen.findByText('0 of 1 done')).toBeOnTheScreen();
  });

  it('records a post-flight run against the flight that just landed', async () => {
    const flight = buildFlight({ id: 'flight', startAt: '2027-02-16T08:00:00.000Z' });
    const app = await renderRoute(LIST_ROUTE, { flight });

    await pressButton(/^Post-flight checklist/);
    await pressControl('checkbox', /^Motors stopped/);

    expect(app.readDatabase().getCollection(checklistRunCollection).list()).toMatchObject([
      { flightId: 'flight' },
    ]);
  });

  it('stops counting a run in the briefing after two hours', async () => {
    const app = await renderRoute({ name: 'Flight' }, { run: COMPLETE_RUN });
    expect(screen.getByText('2 of 3 done at 09:41')).toBeOnTheScreen();

    await app.advanceClock(3 * HOUR_MS);

    expect(
      await screen.findByRole('button', { name: 'Pre-flight checklist, Not started' }),
    ).toBeOnTheScreen();
  });
});

describe('managing templates', () => {
  it('creates a template and opens its editor', async () => {
    await renderRoute(LIST_ROUTE);
    await pressButton('New checklist');
    await fireEventAsync.changeText(screen.getByLabelText('Name'), ' Cleaning ');
    await pressControl('radio', 'After landing');

    await pressButton('Create checklist');

    expect(await screen.findByRole('button', { name: 'Rename, Cleaning' })).toHaveTextContent(
      /After landing/,
    );
  });

  it('duplicates a template', async () => {
    await renderRoute(LIST_ROUTE);

    await pressButton('More actions for Survey');
    await pressButton('Duplicate');

    expect(screen.getByRole('button', { name: 'Survey (copy), 3 items' })).toBeOnTheScreen();
  });

  it('restores an edited default', async () => {
    await renderRoute(LIST_ROUTE, { template: buildTemplate({ id: 'default-pre-flight' }) });

    await pressButton('More actions for Survey');
    await pressButton('Restore default');
    await pressButton('Restore default');

    expect(
      await screen.findByRole('button', { name: 'Pre-flight checklist, 16 items' }),
    ).toBeOnTheScreen();
  });

  it('keeps a past run readable after its template is deleted', async () => {
    const app = await renderRoute(LIST_ROUTE, { run: COMPLETE_RUN });
    await pressButton('More actions for Survey');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(readTemplates(app)).toEqual([]);

    await pressButton(/^Survey, 2 of 3 done/);

    expect(screen.getByLabelText('Propellers, Done')).toBeOnTheScreen();
  });
});

describe('editing a template', () => {
  it('adds an optional item', async () => {
    const app = await renderRoute(EDITOR_ROUTE);
    await pressButton('Add item');
    await fireEventAsync.changeText(screen.getByLabelText('What to check'), 'Memory card');
    await pressControl('switch', 'Required');

    await pressButton('Save');

    expect(readTemplates(app)[0].items[3]).toMatchObject({ text: 'Memory card', required: false });
  });

  it('rejects an item without text', async () => {
    await renderRoute(EDITOR_ROUTE);
    await pressButton('Add item');

    await pressButton('Save');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  it('keeps typed text when the pilot declines to discard it', async () => {
    await renderRoute(EDITOR_ROUTE);
    await pressButton('Add item');
    await fireEventAsync.changeText(screen.getByLabelText('What to check'), 'Memory card');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('What to check')).toHaveDisplayValue('Memory card');
  });

  it('deletes an item', async () => {
    const app = await renderRoute(EDITOR_ROUTE);

    await pressButton('Battery');
    await pressButton('Delete item');
    await pressButton('Delete');

    expect(readItemTexts(app)).toEqual(['Propellers', 'Lights']);
  });

  it('moves an item from the menu of its handle', async () => {
    const app = await renderRoute(EDITOR_ROUTE);

    await pressButton('Move Battery');
    await pressButton('Move down');

    expect(readItemTexts(app)).toEqual(['Propellers', 'Lights', 'Battery']);
  });

  it('moves an item with a screen reader action', async () => {
    const app = await renderRoute(EDITOR_ROUTE);

    fireEvent(screen.getByRole('button', { name: 'Move Battery' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });

    expect(readItemTexts(app)).toEqual(['Battery', 'Propellers', 'Lights']);
  });

  it('renames the template', async () => {
    const app = await renderRoute(EDITOR_ROUTE);
    await pressButton('Rename, Survey');
    await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Mapping');

    await pressButton('Save');

    expect(readTemplates(app)[0].name).toBe('Mapping');
  });
});
