import { clickButton } from './page-actions';
import type { Scenario } from './scenario';

const sampleData = ['loadLogbookSample', 'loadAgroSample'];
const edgeCaseData = [...sampleData, 'loadAgroEdgeCaseSample'];

const newReport: Omit<Scenario, 'name'> = {
  sampleData: ['loadLogbookSample'],
  route: { name: 'AgroReport', params: { flightId: 'sample-flight-6' } },
};
const editedReport: Omit<Scenario, 'name'> = {
  sampleData,
  route: { name: 'AgroReportForm', params: { reportId: 'sample-agro-1' } },
};
const savedReport: Omit<Scenario, 'name'> = {
  sampleData,
  route: { name: 'AgroReport', params: { flightId: 'sample-flight-1' } },
};
const edgeCaseReport: Omit<Scenario, 'name'> = {
  sampleData: edgeCaseData,
  route: { name: 'AgroReport', params: { reportId: 'sample-agro-16' } },
};

function createScrollStep(offsetPx: number): Scenario['steps'] {
  return (_page, preview) => preview.scrollTo(offsetPx);
}

export const scenarios: Scenario[] = [
  { name: 'list-empty', route: { name: 'AgroReports' } },
  { name: 'list', sampleData: edgeCaseData, route: { name: 'AgroReports' } },
  {
    name: 'list-no-match',
    sampleData,
    route: { name: 'AgroReports' },
    steps: (page) => page.getByRole('searchbox').fill('vineyard'),
  },
  { ...newReport, name: 'form' },
  { ...newReport, name: 'form-suggestions', sampleData },
  { ...newReport, name: 'form-errors', steps: (page) => clickButton(page, 'Save report') },
  {
    ...newReport,
    name: 'form-storage-full',
    modes: { storage: 'failing' },
    steps: (page) => page.getByLabel('Grower').fill('Sample olive farm'),
  },
  {
    ...newReport,
    name: 'form-no-other-flights',
    steps: (page) => clickButton(page, 'Link more flights'),
  },
  {
    ...newReport,
    name: 'form-flights',
    sampleData: ['loadLogbookSample', 'loadAgroJobFlightsSample'],
    steps: (page) => clickButton(page, 'Link more flights'),
  },
  { ...editedReport, name: 'form-plots', steps: createScrollStep(560) },
  { ...editedReport, name: 'form-conditions', steps: createScrollStep(1290) },
  {
    ...editedReport,
    name: 'form-legal',
    async steps(page, preview) {
      await clickButton(page, /Legal record/);
      await preview.scrollTo(2080);
    },
  },
  {
    ...newReport,
    name: 'form-same-job',
    sampleData: ['loadLogbookSample', 'loadAgroSameJobSample'],
  },
  {
    name: 'form-draft',
    sampleData: edgeCaseData,
    route: { name: 'AgroReport', params: { reportId: 'sample-agro-draft' } },
  },
  { ...savedReport, name: 'report' },
  { ...savedReport, name: 'report-end', steps: createScrollStep(5000) },
  { ...edgeCaseReport, name: 'report-long-names' },
  { ...edgeCaseReport, name: 'report-warnings', steps: createScrollStep(720) },
];
