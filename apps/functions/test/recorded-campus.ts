import { readFileSync } from 'node:fs';
import { getCorpusPath } from '../../mobile/test/corpus';
import type { CampusRequest, CampusResponder } from '../dev/local-campus/campus-listener';

export const RECORDED_URL = 'https://campus.example.com';
/** Fields whose recorded value the client cannot, or need not, reproduce. */
const UNMATCHED_FIELDS = [
  'username',
  'password',
  'moodlewssettingfilter',
  'options[timestart]',
  'options[timeend]',
  'requestjson',
];
/** The stored packages omit the H5P libraries, so they are smaller than the recorded sizes. */
const PACKAGE_FILE_BY_RECORDING = {
  'file-h5p-package-upload': 'h5p-package-upload.h5p',
  'file-h5p-package-youtube': 'h5p-package-youtube.h5p',
};
const SUBSTITUTE_FILE_BY_RECORDING = {
  ...PACKAGE_FILE_BY_RECORDING,
  'file-coursecertificate': 'customcert.pdf',
};

function readRecording(fileName: string) {
  return readFileSync(getCorpusPath('services/fixtures/campus', fileName));
}

export function readRecordedJson(name: string) {
  return JSON.parse(readRecording(`${name}.json`).toString());
}

function createRequestKey({ baseUrl, path, fields }: CampusRequest) {
  const matchedFields = Object.entries(fields).filter(([name]) => !UNMATCHED_FIELDS.includes(name));
  return `${path} ${matchedFields.sort().join(' ')}`.replaceAll(baseUrl, '');
}

/** Replays the first successful response to the same request. Any other request gets a 404. */
export function createRecordedResponder(): CampusResponder {
  const recordings = readRecordedJson('index')
    .filter(({ name }) => !name.includes('error'))
    .map((recording) => {
      const { pathname, searchParams } = new URL(recording.url);
      const fields = { ...Object.fromEntries(searchParams), ...recording.form };
      const key = createRequestKey({ baseUrl: RECORDED_URL, path: pathname, fields });
      return {
        ...recording,
        key,
        file: recording.file ?? SUBSTITUTE_FILE_BY_RECORDING[recording.name],
      };
    });
  const packages = recordings.filter(({ name }) => name in PACKAGE_FILE_BY_RECORDING);

  return (request) => {
    // Only the first chapter of the book was recorded.
    const path = request.path.replace(/\/chapter\/\d+\//, '/chapter/1/');
    const recording = recordings.find(({ key }) => key === createRequestKey({ ...request, path }));
    if (!recording?.file) return { status: 404 };
    const bytes = readRecording(recording.file);
    if (!recording.file.endsWith('.json')) return { bytes, contentType: recording.contentType };

    let text = bytes.toString().replaceAll(RECORDED_URL, request.baseUrl);
    for (const { byteCount, file } of packages) {
      text = text.replace(String(byteCount), String(readRecording(file).length));
    }
    return { json: JSON.parse(text) };
  };
}
