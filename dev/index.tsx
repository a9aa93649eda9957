/**
 * The dev entry. Without a query it shows the workbench in a wide window, and the app with the
 * TVs' notes in a narrow one. `?view=app` is the app alone, and `?view=phone` adds system bars.
 */
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import type { ReactNode } from "react";

import { useStore } from "../src/shared/react/useStore";
import { HostProvider } from "./page/hostContext";
import { HostStopped } from "./page/HostStopped";
import { PageTheme } from "./page/PageTheme";
import { TvNotes } from "./page/TvNotes";
import { Workbench } from "./page/Workbench";
import { createPhone } from "./phone/createPhone";
import { PhoneApp } from "./phone/PhoneApp";
import { CONTROL_SOCKET_PATH, PHONE_SOCKET_PATH } from "./rpc/endpoints";
import { connectToHost, type HostClient } from "./rpc/hostClient";

const view = new URLSearchParams(location.search).get("view");
const wideWindow = matchMedia("(min-width: 900px)");

function renderPage(host: HostClient, { app, page }: { app?: ReactNode; page?: ReactNode }) {
  registerRootComponent(function DevRoot() {
    const isConnected = useStore(host.isConnected);
    return (
      <HostProvider value={host}>
        {isConnected && app}
        <PageTheme>{isConnected ? page : <HostStopped />}</PageTheme>
      </HostProvider>
    );
  });
}

async function showWorkbench() {
  renderPage(await connectToHost(CONTROL_SOCKET_PATH), { page: <Workbench /> });
}

async function showApp() {
  const host = await connectToHost(PHONE_SOCKET_PATH);
  const phone = createPhone(host, document.body);
  renderPage(host, {
    app: <PhoneApp phone={phone} view={view} />,
    page: view === null && <TvNotes />,
  });
}

if (view === null) wideWindow.addEventListener("change", () => location.reload());
void (view === null && wideWindow.matches ? showWorkbench() : showApp());
