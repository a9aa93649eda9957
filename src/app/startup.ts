import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClient, useQuery } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";

import { fontFamily } from "../components/theme";
import { createFeatures, type Features } from "./createFeatures";
import type { Services } from "./services";

export const FONTS = {
  [fontFamily.regular]: Inter_400Regular,
  [fontFamily.medium]: Inter_500Medium,
  [fontFamily.semibold]: Inter_600SemiBold,
  [fontFamily.bold]: Inter_700Bold,
  ...Ionicons.font,
};

/** Every query reads from the phone or the local network, so none waits for the internet. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: "always", retry: false } },
});

/**
 * Loads fonts and features once per JavaScript runtime. Android can destroy and recreate the
 * activity during a cast, and the remounted app must find the same running engine.
 */
export function useStartup(services: Services): Features | undefined {
  const loadOnce = { staleTime: Infinity, gcTime: Infinity, throwOnError: true };
  const fonts = useQuery({
    ...loadOnce,
    queryKey: ["fonts"],
    queryFn: () => loadFonts(FONTS).then(() => true),
  });
  const features = useQuery({
    ...loadOnce,
    queryKey: ["features"],
    queryFn: () => createFeatures(services),
  });
  return fonts.isSuccess ? features.data : undefined;
}
