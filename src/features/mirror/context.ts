import { createRequiredContext } from "../../shared/react/createRequiredContext";
import type { MirrorController } from "./types";

/** The value is null where the system does not let an app capture the screen. */
export const [MirrorProvider, useMirror] = createRequiredContext<MirrorController | null>("Mirror");
