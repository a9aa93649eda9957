import { createRequiredContext } from "../../shared/react/createRequiredContext";
import type { PhotoCaster } from "./photoCaster";

export const [PhotoCasterProvider, usePhotoCaster] = createRequiredContext<PhotoCaster>("Photos");
