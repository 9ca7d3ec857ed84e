import { buildAgroReport, buildDetailedAgroReport } from './__fixtures__/agro-builders';
import { createReportHistory, filterSuggestions } from './suggestion.rules';

describe('createReportHistory', () => {
  it('lists each grower once, in its latest spelling and latest first', () => {
    const history = createReportHistory([
      buildAgroReport({ grower: 'canada farm', updatedAt: '2027-01-01T00:00:00.000Z' }),
      buildAgroReport({ grower: 'Cañada Farm', updatedAt: '2027-01-03T00:00:00.000Z' }),
      buildAgroReport({ grower: 'Test Farm', updatedAt: '2027-01-02T00:00:00.000Z' }),
    ]);

    expect(history.growers).toEqual([{ name: 'Cañada Farm' }, { name: 'Test Farm' }]);
  });

  it('lists every product with its unit and authorisation number', () => {
    expect(createReportHistory([buildDetailedAgroReport()]).products).toMatchObject([
      { name: 'Foliar feed', unit: 'L', authorizationNumber: 'TEST-00001' },
      { name: 'Copper', unit: 'kg', authorizationNumber: 'TEST-00002' },
    ]);
  });

  it('does not suggest the plots of another grower', () => {
    expect(createReportHistory([buildAgroReport()]).listPlots('Other Farm')).toEqual([]);
  });
});

describe('filterSuggestions', () => {
  const suggestions = [{ name: 'Cañada' }, { name: 'North' }];

  it('ignores case and accents', () => {
    expect(filterSuggestions(suggestions, 'CANA')).toEqual([{ name: 'Cañada' }]);
  });

  it('omits the suggestion that is already entered', () => {
    expect(filterSuggestions(suggestions, 'North')).toEqual([]);
  });
});
