import { z } from 'zod';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

/** `null` selects a provider's public endpoint, or disables only the features that need it. */
export interface AppSettings {
  mapboxAccessToken: string | null;
  openMeteo: { baseUrl: string | null; apiKey: string | null };
  noaaBaseUrl: string | null;
  trafficUrl: string | null;
  campusUrl: string | null;
  firebase: FirebaseSettings | null;
}

const urlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const environmentSchema = z.object({
  // A secret token (sk.) would be readable by anyone who has the app.
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: z.string().startsWith('pk.').optional(),
  EXPO_PUBLIC_OPEN_METEO_URL: urlSchema.optional(),
  EXPO_PUBLIC_OPEN_METEO_API_KEY: z.string().optional(),
  EXPO_PUBLIC_NOAA_URL: urlSchema.optional(),
  EXPO_PUBLIC_TRAFFIC_URL: urlSchema.optional(),
  EXPO_PUBLIC_CAMPUS_URL: urlSchema.optional(),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().optional(),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().optional(),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().optional(),
});

type Environment = Partial<Record<keyof z.input<typeof environmentSchema>, string>>;

/** A blank variable counts as unset. Throws an error that names each malformed variable. */
export function parseAppSettings(environment: Environment): AppSettings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  );
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);

  const variables = result.data;
  const apiKey = variables.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const appId = variables.EXPO_PUBLIC_FIREBASE_APP_ID;
  return {
    mapboxAccessToken: variables.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN ?? null,
    openMeteo: {
      baseUrl: variables.EXPO_PUBLIC_OPEN_METEO_URL ?? null,
      apiKey: variables.EXPO_PUBLIC_OPEN_METEO_API_KEY ?? null,
    },
    noaaBaseUrl: variables.EXPO_PUBLIC_NOAA_URL ?? null,
    trafficUrl: variables.EXPO_PUBLIC_TRAFFIC_URL ?? null,
    campusUrl: variables.EXPO_PUBLIC_CAMPUS_URL ?? null,
    firebase: apiKey && projectId && appId ? { apiKey, projectId, appId } : null,
  };
}

export function readAppSettings(): AppSettings {
  // Expo inlines a variable only where it is written out as a member of `process.env`.
  return parseAppSettings({
    EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
    EXPO_PUBLIC_OPEN_METEO_URL: process.env.EXPO_PUBLIC_OPEN_METEO_URL,
    EXPO_PUBLIC_OPEN_METEO_API_KEY: process.env.EXPO_PUBLIC_OPEN_METEO_API_KEY,
    EXPO_PUBLIC_NOAA_URL: process.env.EXPO_PUBLIC_NOAA_URL,
    EXPO_PUBLIC_TRAFFIC_URL: process.env.EXPO_PUBLIC_TRAFFIC_URL,
    EXPO_PUBLIC_CAMPUS_URL: process.env.EXPO_PUBLIC_CAMPUS_URL,
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
}
