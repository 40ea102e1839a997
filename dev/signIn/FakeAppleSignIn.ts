import { AppleButton } from "../../src/components/AppleButton";
import type { AppleCredential, AppleSignIn } from "../../src/types/adapters";
import type { DevApiClient } from "../DevApiClient";
import { getTestOverrides } from "../testOverrides";
import type { LoginPromptStore } from "./LoginPromptStore";

/** Replaces Apple's sheet with a list of test logins, whose tokens the dev server signs. */
export class FakeAppleSignIn implements AppleSignIn {
  readonly Button = AppleButton;

  constructor(
    private readonly devApi: DevApiClient,
    private readonly promptStore: LoginPromptStore,
  ) {}

  async requestCredential(nonce: string): Promise<AppleCredential | null> {
    const logins =
      getTestOverrides().logins ?? (await this.devApi.listLogins());
    const login = await this.promptStore.requestLogin(logins);
    if (!login) return null;
    const identityToken = await this.devApi.createIdentityToken(login, nonce);
    return {
      identityToken,
      authorizationCode: login.subject,
      fullName: login.name,
    };
  }
}
