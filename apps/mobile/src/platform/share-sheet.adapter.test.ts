import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareSheet } from './share-sheet.adapter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function readSharedFile() {
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  const file = new File(uri);
  return { name: file.name, text: file.textSync(), mimeType };
}

it('shares content under a sanitized name', async () => {
  await shareSheet.shareContent('a,b', { fileName: 'Plot 3/4.csv', mimeType: 'text/csv' });

  expect(readSharedFile()).toEqual({ name: 'Plot 3-4.csv', text: 'a,b', mimeType: 'text/csv' });
});

it('shares a renamed copy and keeps the source', async () => {
  const source = new File(Paths.document, '216.pdf');
  source.write('%PDF');

  await shareSheet.shareFile(source.uri, {
    fileName: 'Certificate.pdf',
    mimeType: 'application/pdf',
  });

  expect(readSharedFile()).toMatchObject({ name: 'Certificate.pdf', text: '%PDF' });
  expect(source.exists).toBe(true);
});
