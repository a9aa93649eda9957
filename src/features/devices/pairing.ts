import pLimit from "p-limit";

import { createDeferred, type Deferred } from "../../shared/async";
import { createStore } from "../../shared/store";
import type { DeviceGateway } from "../../tv/deviceGateway";
import { isTvError } from "../../tv/errors";
import type { DiscoveredDevice, LinkInfo, PairingMethod } from "../../tv/types";

export const MAX_CODE_ATTEMPTS = 3;

export type PairingLossReason = "credentialRejected" | "publicKeyChanged";

export type PairingStep = { tvName: string } & (
  | { kind: "offer"; reason: PairingLossReason; isBusy: boolean }
  | { kind: "code"; rejectedCount: number; isBusy: boolean }
  | { kind: "prompt" }
);

/** Either the TV already shows its code or prompt, or the user is asked whether to pair again. */
export type PairingStart = { method: PairingMethod } | { lossReason: PairingLossReason };

interface PairingRequest {
  device: DiscoveredDevice;
  tvName: string;
  start: PairingStart;
}

export type Pairing = ReturnType<typeof createPairing>;

export function getPairingLossReason(error: unknown): PairingLossReason | null {
  if (isTvError(error, "credentialRejected")) return "credentialRejected";
  return isTvError(error, "publicKeyChanged") ? "publicKeyChanged" : null;
}

/** The user dismissed the pairing sheet, or the connection closed during pairing. */
export class PairingCancelledError extends Error {
  override readonly name = "PairingCancelledError";
}

/** Runs one pairing at a time and exposes its current step to the pairing sheet. */
export function createPairing(gateway: DeviceGateway) {
  const step = createStore<PairingStep | null>(null);
  const runExclusively = pLimit(1);
  let cancellation: Deferred<never> | undefined;
  let offerAcceptance: Deferred<void> | undefined;
  let codeSubmission: Deferred<string> | undefined;

  function raceCancellation<Value>(promise: Promise<Value>): Promise<Value> {
    return cancellation ? Promise.race([cancellation.promise, promise]) : promise;
  }

  function cancelPairing() {
    cancellation?.reject(new PairingCancelledError("Pairing was cancelled"));
  }

  async function pairByCode(discoveryKey: string, tvName: string): Promise<LinkInfo> {
    for (let rejectedCount = 0; ; rejectedCount += 1) {
      codeSubmission = createDeferred<string>();
      step.setState({ kind: "code", tvName, rejectedCount, isBusy: false });
      const code = await raceCancellation(codeSubmission.promise);
      step.setState({ kind: "code", tvName, rejectedCount, isBusy: true });
      try {
        return await raceCancellation(gateway.pair(discoveryKey, code));
      } catch (error) {
        const isLastAttempt = rejectedCount + 1 === MAX_CODE_ATTEMPTS;
        if (isLastAttempt || !isTvError(error, "codeRejected")) throw error;
      }
    }
  }

  async function runSteps({ device, tvName, start }: PairingRequest): Promise<LinkInfo> {
    if ("lossReason" in start) {
      offerAcceptance = createDeferred();
      step.setState({ kind: "offer", tvName, reason: start.lossReason, isBusy: false });
      await raceCancellation(offerAcceptance.promise);
      step.setState({ kind: "offer", tvName, reason: start.lossReason, isBusy: true });
      const result = await raceCancellation(gateway.connect(device, null));
      if (result.status === "connected") return result.info;
      return runSteps({ device, tvName, start: { method: result.method } });
    }
    if (start.method === "code") return pairByCode(device.discoveryKey, tvName);
    step.setState({ kind: "prompt", tvName });
    return raceCancellation(gateway.pair(device.discoveryKey, null));
  }

  /** Rejects with a TvError or a PairingCancelledError. The caller closes the gateway link. */
  function pairDevice(request: PairingRequest, signal: AbortSignal): Promise<LinkInfo> {
    return runExclusively(async () => {
      if (signal.aborted) throw new PairingCancelledError("Pairing was aborted before its start");
      cancellation = createDeferred<never>();
      signal.addEventListener("abort", cancelPairing);
      try {
        return await runSteps(request);
      } finally {
        signal.removeEventListener("abort", cancelPairing);
        cancellation = undefined;
        step.setState(null);
      }
    });
  }

  return {
    step,
    pairDevice,
    cancelPairing,
    acceptOffer: () => offerAcceptance?.resolve(),
    submitCode: (code: string) => codeSubmission?.resolve(code.replace(/\s/g, "").toUpperCase()),
  };
}
