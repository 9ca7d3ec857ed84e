import type { Credentials } from '@hoverbook/core/auth';
import type { CallableOutput } from '@hoverbook/core/callables';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { convertHtmlToText } from '../moodle/html-blocks';
import type { MoodleSite } from '../moodle/moodle-site';
import { MoodleClient, requestToken } from '../moodle/moodle.client';
import { throttleAttempt } from './attempt-throttle';
import { saveAuthUser } from './auth-user.repository';
import { saveCampusToken } from './campus-token.repository';
import { createEmailIdentifier, createUserId } from './username.rules';

interface SignInContext {
  auth: Auth;
  firestore: Firestore;
  site: MoodleSite;
  emailDomain: string;
  callerAddress: string;
  nowMs: number;
}

/** Checks the password with the campus, and returns a custom token with the `student` claim. */
export async function signInStudent(
  { auth, firestore, site, emailDomain, callerAddress, nowMs }: SignInContext,
  credentials: Credentials,
): Promise<CallableOutput<'signIn'>> {
  const attempt = { username: credentials.username, callerAddress, nowMs };
  const token = await throttleAttempt(firestore, attempt, () => requestToken(site, credentials));

  const {
    userid: campusUserId,
    username,
    fullname,
  } = await new MoodleClient(site, token).fetchSiteInfo();
  const userId = createUserId(campusUserId);
  const displayName = convertHtmlToText(fullname);

  await saveAuthUser(auth, userId, {
    email: createEmailIdentifier(username, emailDomain),
    displayName,
  });
  const [customToken] = await Promise.all([
    // A claim on the token, not on the account, so that no other sign-in method obtains it.
    auth.createCustomToken(userId, { student: true }),
    saveCampusToken(firestore, userId, { token, campusUserId }, nowMs),
    firestore
      .collection('users')
      .doc(userId)
      .set(
        { name: displayName, role: 'student', entitlements: ['campus', 'backup'] },
        { merge: true },
      ),
  ]);
  return { customToken, student: { userId, username, displayName } };
}
