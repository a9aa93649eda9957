import { createRequiredContext } from "../../src/shared/react/createRequiredContext";
import { useStore } from "../../src/shared/react/useStore";
import type { HostClient } from "../rpc/hostClient";

export const [HostProvider, useHost] = createRequiredContext<HostClient>("Host");

export function useSimulationState() {
  return useStore(useHost().state);
}
