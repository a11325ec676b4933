import { addresses, PROJECT } from './addresses';

/** Calls one of the emulators' own endpoints, as their owner. */
export async function askEmulator<Answer>(
  url: string,
  method = 'GET',
  body?: unknown,
) {
  const response = await fetch(url, {
    method,
    headers: {
      authorization: 'Bearer owner',
      'content-type': 'application/json',
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${url}: ${await response.text()}`);
  return (await response.json()) as Answer;
}

export interface SentMail {
  email: string;
  requestType: 'PASSWORD_RESET' | 'VERIFY_EMAIL';
  oobCode: string;
  oobLink: string;
}

export const sentMail = async () =>
  (
    await askEmulator<{ oobCodes: SentMail[] }>(
      `${addresses().auth}/emulator/v1/projects/${PROJECT}/oobCodes`,
    )
  ).oobCodes;

/** For loading history whose events are already made. Nothing else may be using the emulators meanwhile. */
export async function withoutTriggers<Value>(work: () => Promise<Value>) {
  await askEmulator(
    `${addresses().hub}/functions/disableBackgroundTriggers`,
    'PUT',
  );
  try {
    return await work();
  } finally {
    await askEmulator(
      `${addresses().hub}/functions/enableBackgroundTriggers`,
      'PUT',
    );
  }
}
