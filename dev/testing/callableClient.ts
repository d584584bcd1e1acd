import { buildDevFunctionUrl, DEV_PORTS, LOOPBACK_HOST } from '../devSettings';
import { getAdminServices } from './adminServices';

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=any`;

/** Posts `bodyText`, valid or not, to a callable in the Functions emulator. */
export function postToCallable(functionName: string, bodyText: string, idToken?: string): Promise<Response> {
  return fetch(buildDevFunctionUrl(LOOPBACK_HOST, functionName), {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(idToken && { authorization: `Bearer ${idToken}` }) },
    body: bodyText,
  });
}

/** Returns the result of a callable in the Functions emulator, and throws if it refuses. */
export async function invokeCallable<Result>(functionName: string, data: object, idToken?: string): Promise<Result> {
  const response = await postToCallable(functionName, JSON.stringify({ data }), idToken);
  if (!response.ok)
    throw new Error(`${functionName} returned HTTP status ${response.status}: ${await response.text()}`);
  return (await response.json()).result;
}

/** Returns the ID token that the Auth emulator gives for `customToken`. */
export async function exchangeCustomToken(customToken: string): Promise<string> {
  const response = await fetch(SIGN_IN_URL, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token: customToken, returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`The Auth emulator refused the custom token: ${await response.text()}`);
  return (await response.json()).idToken;
}

export async function createIdToken(userId: string, claims: object = {}): Promise<string> {
  return exchangeCustomToken(await getAdminServices().auth.createCustomToken(userId, claims));
}
