import { parseAppSettings } from './app-settings';

const FIREBASE_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

describe('parseAppSettings', () => {
  it('treats a blank variable as unset', () => {
    expect(parseAppSettings({ EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: ' ' }).mapboxAccessToken).toBeNull();
  });

  it('reads complete Firebase settings', () => {
    expect(parseAppSettings(FIREBASE_VARIABLES).firebase).toEqual({
      apiKey: 'key',
      projectId: 'project',
      appId: 'app',
    });
  });

  it.each(Object.keys(FIREBASE_VARIABLES))('disables Firebase without %s', (name) => {
    expect(parseAppSettings({ ...FIREBASE_VARIABLES, [name]: undefined }).firebase).toBeNull();
  });

  it('removes the trailing slash of a URL', () => {
    expect(parseAppSettings({ EXPO_PUBLIC_CAMPUS_URL: 'https://campus.example/' }).campusUrl).toBe(
      'https://campus.example',
    );
  });

  it.each([
    ['EXPO_PUBLIC_TRAFFIC_URL', 'traffic.example'],
    ['EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN', 'sk.secret'],
  ])('names %s when its value is %j', (name, value) => {
    expect(() => parseAppSettings({ [name]: value })).toThrow(name);
  });
});
