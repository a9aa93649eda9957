import { ActionButton } from "../../src/components/ActionButton";
import { Sheet } from "../../src/components/Sheet";
import { useStore } from "../../src/shared/react/useStore";
import type { Phone } from "./createPhone";

/** Stand-in for the system's media permission dialog. */
export function PermissionSheet({ request }: { request: Phone["permissionRequest"] }) {
  const answer = useStore(request);
  if (!answer) return null;
  return (
    <Sheet
      title="Allow Sofabeam to access photos and videos?"
      onClose={() => answer.resolve("undetermined")}
    >
      <ActionButton compact label="Allow all" onPress={() => answer.resolve("granted")} />
      <ActionButton
        compact
        variant="secondary"
        label="Allow limited access"
        onPress={() => answer.resolve("limited")}
      />
      <ActionButton
        compact
        variant="secondary"
        label="Don’t allow"
        onPress={() => answer.resolve("denied")}
      />
    </Sheet>
  );
}
