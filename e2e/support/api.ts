import { LOOPBACK_HOST } from '@dev/environment';
import { postCallable } from '@dev/stack/emulatorClient';
import { TEST_LOGINS, TEST_PASSWORD, type TestLoginName } from '@dev/testLogins';
import type { CallableContract, CallableRequest, CallableResponse } from '@domain/callable';
import { testEnvironment } from '@test/environment';

export async function fetchIdToken(loginName: TestLoginName): Promise<string> {
  const url = `http://${LOOPBACK_HOST}:${testEnvironment.getPort('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=test`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      email: TEST_LOGINS[loginName].email,
      password: TEST_PASSWORD,
      returnSecureToken: true,
    }),
  });
  return (await response.json()).idToken;
}

/** Calls a function over HTTP as a test login; `null` is a guest. */
export async function callAs<Contract extends CallableContract>(
  loginName: TestLoginName | null,
  contract: Contract,
  input: CallableRequest<Contract>,
) {
  const response = await postCallable(
    testEnvironment,
    contract.name,
    input,
    loginName === null ? undefined : await fetchIdToken(loginName),
  );
  const { result, error } = await response.json();
  if (error) throw new Error(`${contract.name} failed: ${JSON.stringify(error)}`);
  return contract.output.parse(result) as CallableResponse<Contract>;
}
