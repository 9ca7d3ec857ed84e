import { z } from 'zod';

export const MAX_USERNAME_LENGTH = 100;
export const MAX_PASSWORD_LENGTH = 256;

export const credentialsSchema = z.object({
  username: z.string().trim().min(1).max(MAX_USERNAME_LENGTH),
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export const studentSchema = z.object({
  /** The Firebase uid. */
  userId: z.string().min(1),
  username: z.string(),
  displayName: z.string(),
});

export const campusSessionSchema = studentSchema.extend({
  /** The secure-store key that holds the credential. */
  tokenRef: z.string(),
});

export type Credentials = z.infer<typeof credentialsSchema>;
export type CampusSession = z.infer<typeof campusSessionSchema>;

export interface AuthService {
  /** False in a build without server settings, where `signIn` rejects with `campus-unavailable`. */
  isConfigured: boolean;
  campusUrl: string | null;
  passwordRecoveryUrl: string | null;
  /** Saves a credential in the secure store, or rejects with a `CampusError` and saves nothing. */
  signIn(credentials: Credentials): Promise<CampusSession>;
  /** Removes the credential, if there is one. It needs no connection. */
  signOut(): Promise<void>;
}
