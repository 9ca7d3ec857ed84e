import { assert, integer, property } from 'fast-check';
import { buildAgroReport, buildDetailedAgroReport } from './__fixtures__/agro-builders';
import { summarizeApplication } from './application.rules';

function summarizePlots(...plots: [ha: number, doseLHa: number][]) {
  return summarizeApplication(
    buildAgroReport({
      plots: plots.map(([ha, doseLHa]) => ({ name: '', reference: '', ha, doseLHa })),
    }),
  );
}

describe('summarizeApplication', () => {
  it('multiplies the area by the dose', () => {
    expect(summarizePlots([10, 2]).totals).toEqual([{ amount: 20, unit: 'L' }]);
  });

  it('adds plots without floating-point noise', () => {
    const summary = summarizePlots([0.1, 3], [0.2, 3]);

    expect(summary).toMatchObject({ areaHa: 0.3, totals: [{ amount: 0.9, unit: 'L' }] });
  });

  it('equals integer arithmetic for any area and dose of two decimals', () => {
    const hundredths = integer({ min: 1, max: 500_000 });
    assert(
      property(hundredths, hundredths, (area, dose) => {
        const [total] = summarizePlots([area / 100, dose / 100]).totals;

        expect(total.amount).toBe((area * dose) / 10_000);
      }),
      { seed: 1 },
    );
  });

  it('keeps litres and kilograms apart', () => {
    expect(summarizeApplication(buildDetailedAgroReport()).totals).toEqual([
      { amount: 22.7, unit: 'L' },
      { amount: 13.35, unit: 'kg' },
    ]);
  });

  it('has no litres for a job with only a solid product', () => {
    const plots = [{ name: 'North', reference: '', ha: 4, doseKgHa: 25 }];

    expect(summarizeApplication(buildAgroReport({ plots })).totals).toEqual([
      { amount: 100, unit: 'kg' },
    ]);
  });

  it('does not count the spray mixture as product', () => {
    expect(summarizeApplication(buildAgroReport({ sprayVolumeLHa: 40 }))).toMatchObject({
      totals: [{ amount: 20, unit: 'L' }],
      sprayMixture: { amount: 400, unit: 'L' },
    });
  });
});
