import { useEffect, useState } from "react";

import { AppText } from "../../components/AppText";
import { formatClockTime } from "../../i18n/formatters";

const SECOND_MS = 1_000;

export function ElapsedTime({ startedAt }: { startedAt: number }) {
  const [now, setNow] = useState(Date.now);
  const elapsedMs = now - startedAt;

  useEffect(() => {
    // Each update is aligned to the next whole second, so timer drift never skips a digit.
    const timer = setTimeout(() => setNow(Date.now()), SECOND_MS - (elapsedMs % SECOND_MS));
    return () => clearTimeout(timer);
  }, [elapsedMs]);

  return (
    <AppText role="timer" variant="display" centered tabular>
      {formatClockTime(elapsedMs)}
    </AppText>
  );
}
