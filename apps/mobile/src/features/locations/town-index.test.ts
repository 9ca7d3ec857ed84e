import { TownIndex } from './town-index';

const towns = new TownIndex([
  ['Madrid', 'ES', 40.4165, -3.7026, 3_255_944],
  ['Łódź', 'PL', 51.75, 19.4667, 768_755],
  ['Lisbon', 'PT', 38.7167, -9.1333, 517_802],
  ["L'Hospitalet de Llobregat", 'ES', 41.3597, 2.1003, 257_038],
  ['Alcalá de Henares', 'ES', 40.482, -3.36, 204_574],
  ['Las Rozas de Madrid', 'ES', 40.4929, -3.8737, 86_340],
  ['St. Pölten', 'AT', 48.2, 15.6333, 21_911],
  ['Madridejos', 'ES', 39.4682, -3.532, 11_404],
  ['Cobeña', 'ES', 40.5667, -3.5, 4_176],
  ['Alcalá', 'ES', 28.2, -16.8333, 4_000],
]);

function searchNames(query: string, maxCount = 10) {
  return towns.search(query, maxCount).map((town) => town.name);
}

describe('search', () => {
  it.each([
    ['COBENA', 'Cobeña'],
    ['lisboa', 'Lisboa'],
    ['lodz', 'Łódź'],
    ['st polten', 'St. Pölten'],
    ['l’hospitalet', "L'Hospitalet de Llobregat"],
    ['henares alc', 'Alcalá de Henares'],
  ])('matches %j to %s', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it('ranks a whole name above a more populous prefix match', () => {
    expect(searchNames('alcala')).toEqual(['Alcalá', 'Alcalá de Henares']);
  });

  it('ranks a name prefix above a later word', () => {
    expect(searchNames('madri')).toEqual(['Madrid', 'Madridejos', 'Las Rozas de Madrid']);
  });

  it('returns at most maxCount towns', () => {
    expect(searchNames('madri', 1)).toEqual(['Madrid']);
  });

  it.each(['', ' - ', 'drid'])('finds nothing for %j', (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});

describe('findNearest', () => {
  it('returns the nearest town, not the most populous one in range', () => {
    expect(towns.findNearest({ lat: 40.5712, lon: -3.531 }, 25_000)).toMatchObject({
      town: { name: 'Cobeña' },
      distanceM: expect.closeTo(2666, -1),
    });
  });

  it('returns null beyond maxDistanceM', () => {
    expect(towns.findNearest({ lat: 40.5712, lon: -3.531 }, 2600)).toBeNull();
  });
});
