import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { App } from "../../src/app/App";
import { createToaster, ToasterProvider } from "../../src/components/Toast";
import { CaptureConsentDialog } from "../mirror/CaptureConsentDialog";
import { CaptureNotification } from "../mirror/CaptureNotification";
import { PageTheme } from "../page/PageTheme";
import type { Phone } from "./createPhone";
import { PermissionSheet } from "./PermissionSheet";
import { SYSTEM_BAR_INSETS } from "./systemBarInsets";
import { SystemBars } from "./SystemBars";
import { SystemSettingsSheet } from "./SystemSettingsSheet";

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
/** The system dialogs reuse the app's Sheet, which needs a toaster. */
const systemToaster = createToaster();

/** The app, and what a phone's system draws over it. */
export function PhoneApp({ phone, view }: { phone: Phone; view: string | null }) {
  const hasSystemBars = view === "phone";
  return (
    <SafeAreaInsetsContext value={hasSystemBars ? SYSTEM_BAR_INSETS : NO_INSETS}>
      <App services={phone.services} />
      <PageTheme>
        <ToasterProvider value={systemToaster}>
          {view !== "app" && <SystemSettingsSheet isOpen={phone.isSettingsOpen} />}
          <PermissionSheet request={phone.permissionRequest} />
          {hasSystemBars && <SystemBars wifi={phone.services.wifi} />}
          {hasSystemBars && <CaptureNotification capture={phone.screenCapture} />}
          <CaptureConsentDialog capture={phone.screenCapture} />
        </ToasterProvider>
      </PageTheme>
    </SafeAreaInsetsContext>
  );
}
