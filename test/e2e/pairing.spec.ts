import { createAppDriver, type AppDriver } from "../../dev/browser/appDriver";
import { expect, test, type App } from "./support/fixture";

const CODE_TV = "Den Google TV";

async function tapTv({ page }: App, tvName: string) {
  await page.getByRole("tab", { name: "Devices" }).click();
  // The "Remote" chip shows that the TV's remote service has been discovered.
  await page.getByTestId("tv-row").filter({ hasText: tvName }).getByText("Remote").click();
}

async function startPairing(app: App, tvName: string, sheetTitle: string) {
  await app.open({ tvs: [tvName] });
  await tapTv(app, tvName);
  const sheet = app.page.getByRole("dialog", { name: sheetTitle });
  await expect(sheet).toBeVisible();
  await expect.poll(async () => (await app.getTv(tvName)).dialog).not.toBeNull();
  return sheet;
}

async function readCode(app: AppDriver): Promise<string> {
  const { dialog } = await app.getTv(CODE_TV);
  if (dialog?.kind !== "code") throw new Error(`"${CODE_TV}" shows no pairing code`);
  return dialog.code;
}

async function submitCode({ page }: App, code: string) {
  await page.getByRole("textbox", { name: "Pairing code" }).fill(code);
  await page.getByRole("button", { name: "Pair", exact: true }).click();
}

async function expectRemoteToWork(app: AppDriver, tvName: string) {
  await app.page.getByRole("tab", { name: "Remote" }).click();
  await app.page.getByRole("button", { name: "Home", exact: true }).click();
  await expect.poll(() => app.getTvKeys(tvName)).toEqual(["HOME"]);
}

test("rejects a wrong code, then accepts the TV's code in lower case", async ({ app }) => {
  const sheet = await startPairing(app, CODE_TV, "Enter the code");
  await submitCode(app, "WRONG1");
  await expect(sheet.getByRole("alert")).toHaveText("Code not accepted · 2 tries left");
  await app.expectAccessible();
  await submitCode(app, (await readCode(app)).toLowerCase());
  await expect(sheet).toBeHidden();
  await expectRemoteToWork(app, CODE_TV);
});

test("marks the TV failed after three wrong codes", async ({ app, page }) => {
  const sheet = await startPairing(app, CODE_TV, "Enter the code");
  for (const code of ["WRONG1", "WRONG2", "WRONG3"]) await submitCode(app, code);
  await expect(sheet).toBeHidden();
  await page.getByRole("tab", { name: "Devices" }).click();
  await expect(page.getByTestId("tv-row")).toContainText("Pairing failed");
});

test("leaves casting usable when the code sheet is dismissed", async ({ app, page }) => {
  const sheet = await startPairing(app, CODE_TV, "Enter the code");
  await sheet.getByRole("button", { name: "Not now" }).click();
  await expect(page.getByRole("button", { name: /^Video,/ })).toBeEnabled();
  await expect(page.getByTestId("mini-bar")).toContainText(CODE_TV);
  await expect.poll(async () => (await app.getTv(CODE_TV)).dialog).toBeNull();
});

for (const tvName of ["Living room TV", "Bedroom"]) {
  test(`pairs with ${tvName} when the viewer accepts on the TV`, async ({ app }) => {
    const sheet = await startPairing(app, tvName, "Accept on your TV");
    await app.expectAccessible();
    await app.simulation.answerTvPrompt(tvName, true);
    await expect(sheet).toBeHidden();
    await expectRemoteToWork(app, tvName);
  });
}

test("reports a prompt that the viewer denies", async ({ app, page }) => {
  await startPairing(app, "Living room TV", "Accept on your TV");
  await app.simulation.answerTvPrompt("Living room TV", false);
  await expect(page.getByRole("status")).toContainText("Living room TV didn’t allow this phone");
});

test("reuses the pairing after a restart", async ({ app, page }) => {
  await app.open({ tvs: [CODE_TV] });
  await app.connectTv(CODE_TV);
  await page.reload();
  await expectRemoteToWork(app, CODE_TV);
});

test("offers to pair again when the TV has forgotten the phone", async ({ app, page }) => {
  await app.open({ tvs: [CODE_TV], settings: { autoReconnect: false } });
  await app.connectTv(CODE_TV);
  // A second simulation holds the same TV with no paired clients.
  const resetNetwork = await createAppDriver(page, new URL(page.url()).origin);
  await resetNetwork.addTv(CODE_TV);
  await page.reload();

  await tapTv(app, CODE_TV);
  const offer = page.getByRole("dialog", { name: "Pair again?" });
  await expect(offer).toContainText("no longer recognises this phone");
  await offer.getByRole("button", { name: "Pair again" }).click();
  await expect(page.getByRole("dialog", { name: "Enter the code" })).toBeVisible();
  await submitCode(app, await readCode(resetNetwork));
  await expectRemoteToWork(resetNetwork, CODE_TV);
  resetNetwork.close();
});
