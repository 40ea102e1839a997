import {
  exchangeIdentityToken,
  requestNonce,
} from "../../src/services/api/accountApi";
import {
  createHttpClient,
  type HttpClient,
} from "../../src/services/api/httpClient";
import type { ApiConfig } from "../../src/types/adapters";
import { getVerifiedEmail } from "../server/routes/teamRoutes";
import type { Backend } from "./backends";

export interface SignedInUser {
  http: HttpClient;
  email: string;
}

export async function signInNewUser(
  backend: Backend,
  config: ApiConfig,
): Promise<SignedInUser> {
  const anonymousHttp = createHttpClient(config);
  const identityToken = await backend.createIdentityToken(
    await requestNonce(anonymousHttp),
  );
  const { account, sessionToken } = await exchangeIdentityToken(anonymousHttp, {
    identityToken,
  });
  return {
    http: createHttpClient(config, { sessionToken, onError() {} }),
    email: account.email ?? getVerifiedEmail(account.userId),
  };
}
