import { createRequiredContext } from "../../shared/react/createRequiredContext";
import type { AdSlot } from "./types";

export const [AdSlotProvider, useAdSlot] = createRequiredContext<AdSlot | null>("AdSlot");
