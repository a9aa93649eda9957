import { RowGroup } from "../../src/components/RowGroup";
import { Sheet } from "../../src/components/Sheet";
import { useStore } from "../../src/shared/react/useStore";
import type { Store } from "../../src/shared/store";
import { PhoneSwitches } from "../page/Switches";

/** Stand-in for the system's settings, which the app links to. */
export function SystemSettingsSheet({ isOpen }: { isOpen: Store<boolean> }) {
  return (
    useStore(isOpen) && (
      <Sheet title="Phone settings" onClose={() => isOpen.setState(false)}>
        <RowGroup>
          <PhoneSwitches />
        </RowGroup>
      </Sheet>
    )
  );
}
