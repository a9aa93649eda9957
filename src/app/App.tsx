import { QueryClientProvider, useQueryErrorResetBoundary } from "@tanstack/react-query";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";

import { darkTheme, lightTheme } from "../components/theme";
import { i18n } from "../i18n/instance";
import { AppearanceProvider } from "./AppearanceProvider";
import { CrashFallback } from "./CrashFallback";
import { FeatureProviders } from "./FeatureProviders";
import { AppNavigation } from "./navigation/AppNavigation";
import type { Services } from "./services";
import { queryClient, useStartup } from "./startup";

interface AppProps {
  services: Services;
  /** Called when there is a screen to show, so that the splash screen can be hidden. */
  onReady?(): void;
}

export function App(props: AppProps) {
  const systemTheme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={systemTheme}>
            <ErrorBoundary
              FallbackComponent={CrashFallback}
              onError={() => props.onReady?.()}
              onReset={resetFailedQueries}
            >
              <LoadedApp {...props} />
            </ErrorBoundary>
          </PaperProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

function LoadedApp({ services, onReady }: AppProps) {
  const features = useStartup(services);
  if (!features) return null;
  return (
    <FeatureProviders services={services} features={features}>
      <AppearanceProvider setSystemTheme={services.setSystemTheme}>
        <AppNavigation onReady={onReady} />
      </AppearanceProvider>
    </FeatureProviders>
  );
}
