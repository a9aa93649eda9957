import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useSession, type SessionSummary } from "../features/casting/hooks";
import type { CastKind } from "../features/casting/types";

/** Closes the screen when the session of `kind` ends, and keeps its last state for the transition. */
export function useDisplayedSession(kind: CastKind): SessionSummary | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const activeSession = useSession();
  const session = activeSession?.kind === kind ? activeSession : null;
  const [displayedSession, setDisplayedSession] = useState(session);
  if (session && session !== displayedSession) setDisplayedSession(session);

  const shouldClose = isFocused && !session;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);
  return displayedSession;
}
