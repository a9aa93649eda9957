import { vi } from "vitest";

import type { DnsSdService } from "../../../src/tv/network";
import type { TvProtocol } from "../../../src/tv/protocol";
import type { DiscoveredDevice } from "../../../src/tv/types";

export function describeExampleDevice({
  instanceName,
  host,
  port,
}: Omit<DnsSdService, "txt">): DiscoveredDevice {
  return {
    discoveryKey: `example:${instanceName}`,
    name: instanceName,
    protocol: "tvRemote",
    host,
    port,
    controlUrls: {},
    capabilities: ["remote"],
  };
}

/** A DNS-SD protocol whose `connect` each test scripts. */
export function createExampleProtocol() {
  return {
    id: "example",
    discovery: { kind: "dnsSd", serviceType: "example", describeDevice: describeExampleDevice },
    connect: vi.fn<TvProtocol["connect"]>(),
  } satisfies TvProtocol;
}
