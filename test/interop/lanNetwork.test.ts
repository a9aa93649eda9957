import path from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { startTvLab, type TvLab } from "./lab/tvLab";

describe("the LAN network", () => {
  let lab: TvLab<typeof import("./lanNetwork.scenario")>;
  let expectedAddress: string;

  beforeAll(async () => {
    lab = startTvLab("gmediarender", path.join(__dirname, "lanNetwork.scenario.ts"));
    expectedAddress = await lab.phone.getLabVariable("TVLAB_PHONE_ADDR");
  });
  afterAll(() => lab.close());

  it("uses the address of the computer's network interface", async () => {
    expect(await lab.phone.getPhoneAddress()).toBe(expectedAddress);
  });

  it("finds a DNS-SD service over multicast", async () => {
    const service = { instanceName: "Den TV", port: 8009, txt: { fn: "Télé 客厅", ca: "5" } };
    await lab.phone.publishService("googlecast", service);
    expect(await lab.phone.findService("googlecast")).toEqual({
      ...service,
      host: expectedAddress,
    });
  });
});
