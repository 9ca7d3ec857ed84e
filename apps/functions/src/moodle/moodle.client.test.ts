import { inspect } from 'node:util';
import { z } from 'zod';
import { LOCAL_TOKEN_PREFIX } from '../../dev/local-campus/local-campus';
import { createException } from '../../dev/local-campus/web-service';
import { CREDENTIALS, setUpTestCampus } from '../../test/test-campus';
import { startLoopbackServer } from '../../../mobile/test/loopback-server';
import { MoodleSite } from './moodle-site';
import { requestToken } from './moodle.client';

describe('MoodleSite', () => {
  const site = new MoodleSite('https://school.example/moodle/');

  it('refuses a campus without HTTPS', () => {
    expect(() => new MoodleSite('http://school.example')).toThrow('does not use HTTPS');
  });

  it('recognizes a file under the path of the campus', () => {
    expect(
      site.getFilePath('https://school.example/moodle/webservice/pluginfile.php/1/a.png?x=1'),
    ).toBe('/1/a.png');
  });

  it.each([
    'https://school.example.other.example/moodle/pluginfile.php/1/a.png',
    'https://school.example@other.example/moodle/pluginfile.php/1/a.png',
    'https://school.example:8443/moodle/pluginfile.php/1/a.png',
    'http://school.example/moodle/pluginfile.php/1/a.png',
    'https://school.example/moodle2/pluginfile.php/1/a.png',
    'https://school.example/moodle/pluginfile.php/../../other/a.php',
    'https://school.example/moodle/pluginfile.php/%2e%2e/login/index.php',
  ])('returns no file path for %s', (url) => {
    expect(site.getFilePath(url)).toBeNull();
  });
});

describe('requests to the campus', () => {
  const campus = setUpTestCampus();

  it('sends a password unchanged and only once', async () => {
    const password = ' a&b=c+%20ñ[0] ';

    await expect(
      requestToken(campus.context.moodle.site, { username: 'demo', password }),
    ).rejects.toMatchObject({ failure: 'wrong-password' });
    expect(campus.requests.map(({ fields }) => fields)).toEqual([
      { username: 'demo', password, service: 'moodle_mobile_app' },
    ]);
  });

  it('times out when the campus does not respond', async () => {
    campus.override = () => new Promise(() => undefined);

    await expect(
      requestToken(new MoodleSite(campus.server.baseUrl, { timeoutMs: 20 }), CREDENTIALS),
    ).rejects.toMatchObject({ failure: 'campus-unavailable' });
  });

  it('sends no request after the deadline', async () => {
    const site = new MoodleSite(campus.server.baseUrl, { deadline: AbortSignal.abort() });

    await expect(requestToken(site, CREDENTIALS)).rejects.toMatchObject({
      failure: 'campus-unavailable',
    });
    expect(campus.requests).toEqual([]);
  });

  it('follows no redirect', async () => {
    campus.override = () => ({ status: 307, headers: { Location: '/other' } });

    await expect(campus.context.moodle.fetchSiteInfo()).rejects.toMatchObject({
      failure: 'campus-unavailable',
    });
    expect(campus.requests).toHaveLength(1);
  });

  it('sends no request for a file of another origin', async () => {
    const handleRequest = jest.fn((_request, response) => response.end());
    const otherServer = await startLoopbackServer(handleRequest);

    const download = campus.context.moodle
      .downloadFile(`${otherServer.baseUrl}/pluginfile.php/1/a.png`)
      .finally(otherServer.close);

    await expect(download).rejects.toMatchObject({ failure: 'not-available' });
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('adds no key to the URL of external media', async () => {
    const url = 'https://other.example/pluginfile.php/1/a.png';

    expect(await campus.context.moodle.createMediaUrl(url)).toBe(url);
  });

  it.each([
    ['login', (moodle) => requestToken(moodle.site, CREDENTIALS)],
    ['function call', (moodle) => moodle.fetchSiteInfo()],
    ['download', (moodle) => moodle.downloadPath('/webservice/pluginfile.php/1/a.png')],
  ])('keeps secrets out of the error of a failed %s', async (_name, sendRequest) => {
    campus.override = () => ({ status: 403 });

    const error = await sendRequest(campus.context.moodle).catch((reason) => reason);

    expect(error.failure).toBe('campus-unavailable');
    expect(inspect(error, { depth: null })).not.toMatch(
      new RegExp(`${LOCAL_TOKEN_PREFIX}|${CREDENTIALS.password}`),
    );
  });

  it('reports a function outside the service as not-available', async () => {
    campus.overrideFunction('mod_zoom_get_state', createException('accessexception'));

    await expect(
      campus.context.moodle.callFunction('mod_zoom_get_state', {}, z.unknown()),
    ).rejects.toMatchObject({ failure: 'not-available' });
  });
});
