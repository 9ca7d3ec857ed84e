import { createFileWithContent, openWriteHandle } from './file-handles.adapter';
import { allocateTemporaryFile } from './temporary-files.adapter';

it('passes no empty chunk to the native handle', () => {
  const file = allocateTemporaryFile();
  const writeBytes = jest.fn();
  jest.spyOn(file, 'open').mockReturnValue({ writeBytes });
  const handle = openWriteHandle(file, jest.fn());

  handle.write(Uint8Array.of(1));
  handle.write(new Uint8Array());

  expect(writeBytes.mock.calls).toEqual([[Uint8Array.of(1)]]);
});

it('creates an empty file without a native write', () => {
  const file = allocateTemporaryFile();
  const write = jest.spyOn(file, 'write');

  createFileWithContent(file, new Uint8Array());

  expect(file.exists).toBe(true);
  expect(write).not.toHaveBeenCalled();
});
