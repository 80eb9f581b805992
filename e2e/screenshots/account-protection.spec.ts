import {
  aliasServer,
  enterPin,
  leaveApp,
  pressButton,
  saveThemedScreenshots,
  setPin,
  test,
} from "../harness";

const PUBLIC_URL = "http://media.example";

test.use({ serverContents: "empty" });

for (const [suffix, device] of [
  ["", "phone"],
  ["-large-text", "largeTextPhone"],
  ["", "tv"],
]) {
  async function captureText(page, text, name) {
    await page.getByText(text).last().waitFor();
    await saveThemedScreenshots(page, name + suffix);
  }

  test(`the lock screen on ${device}`, async ({ openApp }) => {
    const page = await openApp("/settings", { device });
    await setPin(page, "2468");
    await leaveApp(page, 5);
    await captureText(page, "Enter your PIN", "locked");
    await pressButton(page, "Switch account");
    await captureText(page, "Add another server", "locked-accounts");
    await page.getByRole("button", { name: /^maya/ }).click();
    await pressButton(page, "Use password instead");
    await pressButton(page, "Continue");
    await captureText(page, "Enter a password", "locked-password");
  });

  test(`the PIN sheet after five wrong tries on ${device}`, async ({ openApp }) => {
    const page = await openApp("/settings", { device });
    await setPin(page, "2468");
    await page.getByText("PIN saved").last().waitFor({ state: "hidden" });
    await pressButton(page, "PIN, On");
    await captureText(page, "Enter your current PIN", "pin-current");
    await enterPin(page, "1111".repeat(5));
    await captureText(page, "Too many wrong PINs", "pin-exhausted");
    await pressButton(page, "Use password instead");
    await captureText(page, "Continue", "pin-password");
  });

  test(`joining over HTTP on ${device}`, async ({ page, openApp, server }) => {
    await aliasServer(page, PUBLIC_URL, server.baseUrl);
    await openApp(`/join?address=${PUBLIC_URL}`, { account: null, device });
    await captureText(page, "Join this server?", "join");
    await pressButton(page, "Continue to sign in");
    await page.getByRole("heading", { name: /^Sign in/ }).waitFor();
    await captureText(page, "unencrypted", "sign-in-unencrypted");
  });

  test(`removing an account on ${device}`, async ({ openApp, server }) => {
    await server.admin.post("/api/auth/logout");
    const page = await openApp("/", { device });
    await captureText(page, "Remove from this device", "sign-in-ended");
    await pressButton(page, "Remove from this device");
    await captureText(page, "Remove maya?", "remove-account");
  });
}

test("a join link without an address", async ({ openApp }) => {
  const page = await openApp("/join", { account: null });
  await page.getByText("This link has no address").waitFor();
  await saveThemedScreenshots(page, "join-invalid");
});
