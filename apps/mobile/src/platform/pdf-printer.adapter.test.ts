import { printToFileAsync } from 'expo-print';
import { pdfPrinter } from './pdf-printer.adapter';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///a.pdf' })),
}));

it('prints on A4 regardless of the system font scale', async () => {
  await pdfPrinter.printToFile('<p>Flight</p>');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Flight</p>', width: 595, height: 842, textZoom: 100 }),
  );
});
