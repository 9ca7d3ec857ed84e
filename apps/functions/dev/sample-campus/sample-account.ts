/** The test login of the in-process fakes and of the local campus server. */
export const SAMPLE_ACCOUNT = {
  campusUserId: 7,
  username: 'demo',
  password: 'demo-password',
  displayName: 'Demo student',
};

/** A second login, for trying two accounts on one phone. */
export const SECOND_SAMPLE_ACCOUNT = {
  campusUserId: 8,
  username: 'demo2',
  password: 'demo-password',
  displayName: 'Demo student 2',
};

export type SampleAccount = typeof SAMPLE_ACCOUNT;

export function findSampleAccount(username: string, password: string): SampleAccount | undefined {
  return [SAMPLE_ACCOUNT, SECOND_SAMPLE_ACCOUNT].find(
    (account) =>
      account.username === username.trim().toLowerCase() && account.password === password,
  );
}
