import { FULL_DISCLAIMER, printTestDocument, TEST_FORMATTERS } from '../../../test/pdf';
import type { PrintedPdf } from '../../../test/print-pdf';
import type { Formatter } from '../../i18n/formatter';
import {
  buildAgroExportInput,
  buildAgroReport,
  buildDetailedAgroReport,
} from './__fixtures__/agro-builders';
import { buildAgroDocument } from './agro-report.document';
import type { AgroReport } from './agro-report.schema';

function printReport(report: AgroReport, formatter: Formatter) {
  return printTestDocument(buildAgroDocument(buildAgroExportInput(report), formatter), formatter);
}

describe('a detailed agro PDF', () => {
  let text: string;

  beforeAll(async () => {
    const pdf = await printReport(buildDetailedAgroReport(), TEST_FORMATTERS.en);
    text = pdf.pageTexts.join(' ');
  });

  it.each([
    ['separate totals for litres and kilograms', 'Liquid product 22.7 L Solid product 13.35 kg'],
    ['each plot with its dose and quantity', 'Cañada 28:52:0:0:12:35:2 1.125 ha 2.4 L/ha 2.7 L'],
    ['the total of each product', 'Total 11.125 ha 13.35 kg'],
    ['the spray mixture', 'Spray mixture 445 L'],
    ['the authorisation number of each product', 'Copper Authorisation number TEST-00002'],
    ['the crop codes', 'EPPO code OLVEU BBCH stage 09'],
    ['the licence and the permit', 'LICENCE-01 Aerial application permit PERMIT-01'],
    ['the source of each condition', '12.5 km/h Measured SW Forecast 20 °C Forecast'],
    ['Delta T', '6.3 °C Calculated'],
    ['the drift warning', 'The wind is above 10.8 km/h'],
    ['the forecast credit', 'Open-Meteo.com'],
    ['each flight in site time', '09:10–09:58 UTC+01:00'],
    ['the aircraft', 'DJI Agras T25 TESTSERIAL000025'],
    ['the remarks', 'Safety interval: 14 days.'],
  ])('prints %s', (_name, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

describe('a Spanish agro PDF with 100 plots and unknown conditions', () => {
  let pdf: PrintedPdf;

  beforeAll(async () => {
    const longName = 'Cañada de la Dehesa Boyal '.repeat(4);
    const plots = Array.from({ length: 100 }, (_, index) => ({
      name: `${longName}${index}`,
      ha: 0.1,
      doseLHa: 3,
      reference: '',
    }));
    const report = buildAgroReport({ grower: longName, product: longName, plots });
    pdf = await printReport(report, TEST_FORMATTERS.es);
  });

  it('has the disclaimer on every page', () => {
    expect(pdf.pageTexts.length).toBeGreaterThan(1);
    for (const pageText of pdf.pageTexts) expect(pageText).toContain(FULL_DISCLAIMER.es);
  });

  it('keeps all text inside its boxes', () => {
    expect(pdf.overflowingTexts).toEqual([]);
  });

  it('prints totals without floating-point noise', () => {
    expect(pdf.pageTexts.join(' ')).toContain('Total 10 ha 30 L');
  });

  it('states that the drift was not assessed', () => {
    expect(pdf.pageTexts.join(' ')).toContain('Sin ese dato no se puede valorar la deriva.');
  });
});
