import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has screen readers speak `message`. On a phone, role="alert" alone announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
