import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/user-actions';
import { createZoneAssets } from '../../../test/zone-builders';

const DISCLAIMER = 'Guidance only. Check with the aviation authority.';

function renderGlossary(route, paragraphCount = 1) {
  const paragraphs = Array.from({ length: paragraphCount }, (_, index) => ({
    depth: 0,
    text: `Paragraph ${index + 1}`,
  }));
  const assets = createZoneAssets([], {
    'rule-texts.bin': { vlos: { paragraphs, versionDate: '2025-05-01' } },
  });
  return renderApp({ route, dependencies: { assets } });
}

const getTermRoute = (termId) => ({ name: 'GlossaryTerm', params: { termId } });

describe('the list', () => {
  beforeEach(() => renderGlossary({ name: 'Glossary' }));

  const enterQuery = (query) =>
    fireEvent.changeText(screen.getByLabelText('Term or abbreviation'), query);

  it('shows the disclaimer', () => {
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  it('opens a term that was found by its abbreviation', async () => {
    enterQuery('mtom');

    await pressButton('Maximum take-off mass (MTOM)');

    expect(await screen.findByText('Reg. (EU) 2019/947, Article 2(22)')).toBeOnTheScreen();
  });

  it('filters by topic', async () => {
    await pressButton('Spraying');

    expect(await screen.findByText('Professional user')).toBeOnTheScreen();
    expect(screen.queryByText('Aerodrome')).toBeNull();
  });

  it('returns to all terms from a search without results', async () => {
    enterQuery('zeppelin');

    await pressButton('Show all terms');

    expect(await screen.findByText('Aerodrome')).toBeOnTheScreen();
  });
});

describe('a term', () => {
  it.each(['vlos', 'insurance-spain', 'sail'])('shows the disclaimer for %s', async (termId) => {
    await renderGlossary(getTermRoute(termId));

    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  it('shows the original text with its language and version date', async () => {
    await renderGlossary(getTermRoute('vlos'));

    expect(await screen.findByText('Paragraph 1')).toBeOnTheScreen();
    expect(screen.getByText('Original text · In English')).toBeOnTheScreen();
    expect(screen.getByText(/^Version of 1 May 2025/)).toBeOnTheScreen();
  });

  it('expands a long text', async () => {
    await renderGlossary(getTermRoute('vlos'), 20);

    await pressButton('Show the full text');

    expect(screen.getByText('Paragraph 20')).toBeOnTheScreen();
  });

  it('links to the official text when the app does not carry it', async () => {
    const app = await renderGlossary(getTermRoute('insurance-spain'));
    expect(await screen.findByText(/^This text isn’t included/)).toBeOnTheScreen();

    await pressButton('Read it on BOE');

    expect(app.device.openedUrls).toEqual([
      'https://www.boe.es/buscar/act.php?id=BOE-A-2024-11377',
    ]);
  });

  it('keeps the definition when the original text fails to load', async () => {
    await renderApp({ route: getTermRoute('vlos'), modes: { assets: 'failing' } });

    expect(await screen.findByText('Couldn’t open the original text.')).toBeOnTheScreen();
    expect(screen.getByText(/^Visual line of sight: /)).toBeOnTheScreen();
  });

  it('offers the list for an unknown id', async () => {
    const app = await renderGlossary(getTermRoute('constructor'));

    await pressButton('Show all terms');

    expect(app.getRouteName()).toBe('Glossary');
  });
});
