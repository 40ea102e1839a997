import type { Account, Schemas } from "../../types/api";
import type { HttpClient } from "./httpClient";

export async function requestNonce(http: HttpClient): Promise<string> {
  const { data } = await http.post<Schemas["NonceResponse"]>("/auth/nonce");
  return data.nonce;
}

export async function exchangeIdentityToken(
  http: HttpClient,
  request: Schemas["AppleSignInRequest"],
): Promise<Schemas["SignInResponse"]> {
  const { data } = await http.post<Schemas["SignInResponse"]>(
    "/auth/apple",
    request,
  );
  return data;
}

export async function fetchAccount(http: HttpClient): Promise<Account> {
  const { data } = await http.get<Account>("/auth/account");
  return data;
}

export async function revokeSession(http: HttpClient): Promise<void> {
  await http.delete("/auth/session");
}

export async function createShop(
  http: HttpClient,
  request: Schemas["CreateShopRequest"],
): Promise<Account> {
  const { data } = await http.post<Account>("/shops", request);
  return data;
}

export async function requestAuthorizationUrl(
  http: HttpClient,
  request: Schemas["BrowserSignInRequest"],
): Promise<string> {
  const { data } = await http.post<Schemas["BrowserSignInResponse"]>(
    "/auth/apple/browser",
    request,
  );
  return data.authorizationUrl;
}

export async function exchangeBrowserCode(
  http: HttpClient,
  request: Schemas["BrowserCodeRequest"],
): Promise<Schemas["SignInResponse"]> {
  const { data } = await http.post<Schemas["SignInResponse"]>(
    "/auth/apple/browser/session",
    request,
  );
  return data;
}

export async function deleteAccount(
  http: HttpClient,
  request: Schemas["AccountDeletionRequest"],
): Promise<Schemas["AccountDeletion"]> {
  const { data } = await http.post<Schemas["AccountDeletion"]>(
    "/auth/account/deletion",
    request,
  );
  return data;
}

export async function acceptInvite(
  http: HttpClient,
  inviteId: string,
  request: Schemas["MemberNameRequest"],
): Promise<Account> {
  const { data } = await http.post<Account>(
    `/invites/${inviteId}/accept`,
    request,
  );
  return data;
}

export async function acceptInviteCode(
  http: HttpClient,
  request: Schemas["InviteCodeRequest"],
): Promise<Account> {
  const { data } = await http.post<Account>("/invites/accept-code", request);
  return data;
}
