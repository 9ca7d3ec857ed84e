import axios from 'axios';
import { startLoopbackServer } from '../../mobile/test/loopback-server';
import { sendByteRange } from './range-response';

it.each([
  [undefined, 200, 'abcdef'],
  ['bytes=2-', 206, 'cdef'],
  ['bytes=1-2', 206, 'bc'],
])('responds to the range %s with status %i and body "%s"', async (range, status, data) => {
  const server = await startLoopbackServer((request, response) =>
    sendByteRange(response, Buffer.from('abcdef'), request.headers.range),
  );

  const response = await axios
    .get(server.baseUrl, { headers: { Range: range } })
    .finally(server.close);

  expect(response).toMatchObject({ status, data });
});
