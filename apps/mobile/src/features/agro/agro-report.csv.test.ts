import { parseCsvRecords } from '../../../test/csv';
import { TEST_FORMATTERS } from '../../../test/pdf';
import { serializeCsv } from '../../export/csv';
import {
  buildAgroExportInput,
  buildAgroReport,
  buildDetailedAgroReport,
} from './__fixtures__/agro-builders';
import { buildAgroCsvRows } from './agro-report.csv';
import type { AgroReport } from './agro-report.schema';

function exportReport(report: AgroReport) {
  const rows = buildAgroCsvRows(buildAgroExportInput(report), TEST_FORMATTERS.en);
  return parseCsvRecords(serializeCsv(rows, 'en'));
}

describe('the agro CSV', () => {
  it('has one row for each product on each plot', () => {
    expect(exportReport(buildDetailedAgroReport())).toMatchObject([
      { Product: 'Foliar feed', Plot: 'North', Quantity: '20', 'Quantity unit': 'L' },
      { Product: 'Foliar feed', Plot: 'Cañada', Quantity: '2.7', 'Quantity unit': 'L' },
      { Product: 'Copper', Plot: 'North', Quantity: '12', 'Quantity unit': 'kg' },
      { Product: 'Copper', Plot: 'Cañada', Quantity: '1.35', 'Quantity unit': 'kg' },
    ]);
  });

  it('has every field that Regulation (EU) 2023/564 requires', () => {
    expect(exportReport(buildDetailedAgroReport())[0]).toMatchObject({
      Product: 'Foliar feed',
      'Authorisation number': 'TEST-00001',
      Date: '2027-02-13',
      'Start time': '08:05',
      Dose: '2',
      'Dose unit': 'L/ha',
      'Plot reference': '28:52:0:0:12:34:1',
      'Area (ha)': '10',
      'EPPO code': 'OLVEU',
      'BBCH stage': '9',
    });
  });

  it('ends the job at the landing of its last flight', () => {
    expect(exportReport(buildDetailedAgroReport())[0]['End time']).toBe('09:58');
  });

  it('names the source of each condition', () => {
    expect(exportReport(buildDetailedAgroReport())[0]).toMatchObject({
      'Ground wind (source)': 'Measured',
      'Temperature (source)': 'Forecast',
    });
  });

  it('leaves unknown conditions empty', () => {
    expect(exportReport(buildAgroReport())[0]).toMatchObject({
      'Ground wind (km/h)': '',
      'Ground wind (source)': '',
      'Delta T (°C)': '',
    });
  });
});
