import { CampusError } from '@hoverbook/core/campus-error';
import type { Auth } from 'firebase-admin/auth';

interface AuthProfile {
  email: string;
  displayName: string;
}

export async function saveAuthUser(auth: Auth, uid: string, profile: AuthProfile): Promise<void> {
  const { users } = await auth.getUsers([{ uid }, { email: profile.email }]);
  const existingUser = users.find((user) => user.uid === uid);
  if (existingUser?.disabled) throw new CampusError('account-needs-action');

  // The campus gave the username to another person, and Firebase requires unique emails.
  const conflictingUser = users.find((user) => user.uid !== uid);
  if (conflictingUser) {
    await auth.updateUser(conflictingUser.uid, {
      email: `${conflictingUser.uid}+${profile.email}`,
    });
  }

  if (existingUser) await auth.updateUser(uid, profile);
  else await auth.createUser({ uid, ...profile });
}
