import { createRequiredContext } from "../../shared/react/createRequiredContext";
import type { Casting } from "./types";

export const [CastingProvider, useCasting] = createRequiredContext<Casting>("Casting");
