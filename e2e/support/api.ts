import { fetchTestIdToken, postCallable } from '@dev/stack/emulatorClient';
import type { TestLoginName } from '@dev/testLogins';
import type { CallableContract, CallableRequest, CallableResponse } from '@domain/callable';
import { testEnvironment } from '@test/environment';

export function fetchIdToken(loginName: TestLoginName) {
  return fetchTestIdToken(testEnvironment, loginName);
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
