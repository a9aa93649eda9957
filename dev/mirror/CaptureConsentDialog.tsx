import { ActionButton } from "../../src/components/ActionButton";
import { Sheet } from "../../src/components/Sheet";
import { useStore } from "../../src/shared/react/useStore";
import type { ScreenCaptureStandIn } from "./screenCapture";

/** Stand-in for Android's screen capture consent dialog. */
export function CaptureConsentDialog({ capture }: { capture: ScreenCaptureStandIn }) {
  const answer = useStore(capture.consentRequest);
  if (!answer) return null;
  const refuseConsent = () => answer.resolve(false);
  return (
    <Sheet
      title="Share your screen with Sofabeam?"
      message="Sofabeam will have access to everything that is visible on your screen."
      onClose={refuseConsent}
    >
      <ActionButton compact label="Share screen" onPress={() => answer.resolve(true)} />
      <ActionButton compact variant="secondary" label="Don’t allow" onPress={refuseConsent} />
    </Sheet>
  );
}
