import { buildTemplate } from '../../../test/checklist-builders';
import { listTemplates, moveItem, removeItem, upsertItem } from './checklist-template.rules';

const { items } = buildTemplate();

function listPositions(changedItems) {
  return changedItems.map(({ id, order }) => `${order} ${id}`);
}

describe('listTemplates', () => {
  it.each([
    ['en', ['Pre-flight checklist', 'Spraying checklist', 'Post-flight checklist']],
    ['es', ['Lista prevuelo', 'Lista de pulverización', 'Lista posvuelo']],
  ])('offers the defaults in %s', (language, expectedNames) => {
    expect(listTemplates([], language).map(({ name }) => name)).toEqual(expectedNames);
  });

  it('replaces a default with its edited copy', () => {
    const templates = listTemplates([buildTemplate({ id: 'default-pre-flight' })], 'en');

    expect(templates.map(({ name }) => name)).toEqual([
      'Survey',
      'Spraying checklist',
      'Post-flight checklist',
    ]);
  });

  it('sorts custom templates by name after the defaults', () => {
    const storedTemplates = ['Zona', 'Árboles'].map((name) => buildTemplate({ id: name, name }));

    expect(
      listTemplates(storedTemplates, 'es')
        .slice(3)
        .map(({ name }) => name),
    ).toEqual(['Árboles', 'Zona']);
  });

  it('covers the pre-flight duties of Regulation (EU) 2019/947', () => {
    const [preFlightTemplate] = listTemplates([], 'en');

    expect(preFlightTemplate.items.map(({ legalBasis }) => legalBasis)).toEqual(
      expect.arrayContaining([
        'UAS.OPEN.060(1)(a)',
        'UAS.OPEN.060(1)(b)',
        'UAS.OPEN.060(1)(c)',
        'UAS.OPEN.060(1)(d)',
        'UAS.OPEN.060(1)(e)',
        'UAS.OPEN.060(2)(a)',
        'UAS.OPEN.060(2)(g)',
        'UAS.OPEN.060(3)',
        'UAS.SPEC.060(2)(d)',
        '2019/947, art. 14(8)',
      ]),
    );
  });
});

describe('upsertItem', () => {
  it('appends an item with a new id', () => {
    expect(upsertItem(items, { id: 'card', text: 'Memory card', required: false })[3]).toEqual({
      id: 'card',
      text: 'Memory card',
      required: false,
      order: 3,
      legalBasis: null,
    });
  });

  it('keeps the legal basis when only `required` changes', () => {
    const [item] = upsertItem(items, { id: 'propellers', text: 'Propellers', required: false });

    expect(item).toMatchObject({ required: false, legalBasis: 'UAS.OPEN.060' });
  });

  it('drops the legal basis when the text changes', () => {
    const [item] = upsertItem(items, { id: 'propellers', text: 'Sunscreen', required: true });

    expect(item).toMatchObject({ text: 'Sunscreen', legalBasis: null });
  });
});

describe('removeItem', () => {
  it('renumbers the remaining items', () => {
    expect(listPositions(removeItem(items, 'propellers'))).toEqual(['0 battery', '1 lights']);
  });
});

describe('moveItem', () => {
  it.each([
    [0, 2, ['0 battery', '1 lights', '2 propellers']],
    [2, 1, ['0 propellers', '1 lights', '2 battery']],
    [1, -1, ['0 battery', '1 propellers', '2 lights']],
  ])('moves index %i to index %i', (fromIndex, toIndex, expectedPositions) => {
    expect(listPositions(moveItem(items, fromIndex, toIndex))).toEqual(expectedPositions);
  });
});
