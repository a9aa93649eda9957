import { createContext } from "react";

import { createRequiredContext } from "../../shared/react/createRequiredContext";
import type { Library } from "./createLibrary";

export const [LibraryProvider, useLibrary] = createRequiredContext<Library>("Library");

/** False inside a grid row that is mounted but off screen, whose tiles then load nothing. */
export const OnScreenContext = createContext(true);
