import { findUnusedFileName, sanitizeFileName } from './file-name';

describe('sanitizeFileName', () => {
  it.each([
    ['Vuelo Cobeña 2027-02-16.pdf', 'Vuelo Cobeña 2027-02-16.pdf'],
    ['../Plot 3/4: 50%?.csv', 'Plot 3-4- 50-.csv'],
    ['🚁.png', 'Hoverbook.png'],
  ])('converts %j to %j', (fileName, expectedName) => {
    expect(sanitizeFileName(fileName)).toBe(expectedName);
  });

  it('truncates a long name and keeps its extension', () => {
    expect(sanitizeFileName(`${'a'.repeat(300)}.pdf`)).toBe(`${'a'.repeat(60)}.pdf`);
  });
});

describe('findUnusedFileName', () => {
  it('keeps an unused name', () => {
    expect(findUnusedFileName('backup.zip', ['other.zip'])).toBe('backup.zip');
  });

  it('appends the first unused suffix', () => {
    expect(findUnusedFileName('backup.zip', ['backup.zip', 'backup (2).zip'])).toBe(
      'backup (3).zip',
    );
  });
});
