import { useState } from "react";

import { ActionButton } from "../../src/components/ActionButton";
import { AppText } from "../../src/components/AppText";
import { Icon } from "../../src/components/Icon";
import { Sheet } from "../../src/components/Sheet";
import { Tappable } from "../../src/components/Tappable";
import { createThemedStyles, radius, space } from "../../src/components/theme";
import type { CaptureOptions } from "../../src/features/mirror/services";
import { useStore } from "../../src/shared/react/useStore";
import type { ScreenCaptureStandIn } from "./screenCapture";

/** A status bar chip that opens the capture's notification and a switch to lock the phone. */
export function CaptureNotification({ capture }: { capture: ScreenCaptureStandIn }) {
  const notification = useStore(capture.notification);
  return notification && <StatusBarChip {...notification} endCapture={capture.endCapture} />;
}

type StatusBarChipProps = CaptureOptions["notification"] & Pick<ScreenCaptureStandIn, "endCapture">;

function StatusBarChip({ title, description, stopLabel, endCapture }: StatusBarChipProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable onPress={() => setIsOpen(true)} style={styles.chip}>
        <Icon name="tv" size={14} color="onAccent" />
        <AppText variant="badge" color="onAccent">
          Sharing screen
        </AppText>
      </Tappable>
      {isOpen && (
        <Sheet title={title} message={description} onClose={() => setIsOpen(false)}>
          <ActionButton compact label={stopLabel} onPress={() => endCapture("notification")} />
          <ActionButton
            compact
            variant="secondary"
            label="Lock the phone"
            onPress={() => endCapture("screenLocked")}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chip: {
    position: "absolute",
    top: space.md,
    height: 26,
    left: "50%",
    transform: [{ translateX: "-50%" }],
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}));
