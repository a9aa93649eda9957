import { createRequiredContext } from "../../shared/react/createRequiredContext";
import type { RemoteController } from "./remoteController";

export const [RemoteProvider, useRemote] = createRequiredContext<RemoteController>("Remote");
