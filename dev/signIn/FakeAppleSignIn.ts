import { AppleButton } from "../../src/components/AppleButton";
import type { AppleCredential, AppleSignIn } from "../../src/types/adapters";
import type { DevApiClient, TestLogin } from "../DevApiClient";
import type { PromptController } from "../PromptController";
import { getTestOverrides } from "../testOverrides";

/** Replaces Apple's sheet with a list of test logins, whose tokens the dev server signs. */
export class FakeAppleSignIn implements AppleSignIn {
  readonly Button = AppleButton;

  constructor(
    private readonly devApi: DevApiClient,
    private readonly promptController: PromptController<TestLogin>,
  ) {}

  async requestCredential(nonce: string): Promise<AppleCredential | null> {
    const logins =
      getTestOverrides().logins ?? (await this.devApi.listLogins());
    const login = await this.promptController.requestSelection(
      "Choose a test login",
      logins,
    );
    if (!login) return null;
    const identityToken = await this.devApi.createIdentityToken(login, nonce);
    return {
      identityToken,
      authorizationCode: login.subject,
      fullName: login.name,
    };
  }
}
