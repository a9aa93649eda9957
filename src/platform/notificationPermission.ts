import { PermissionsAndroid, Platform } from "react-native";

const ANDROID_13_API_LEVEL = 33;
const POST_NOTIFICATIONS = "android.permission.POST_NOTIFICATIONS";

let hasRequested = false;

/**
 * Prompts at most once per launch. Resolves to true if this call obtained the permission.
 * A refusal only hides the notification, so it is no error.
 */
export async function requestNotificationPermission(): Promise<boolean> {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_13_API_LEVEL) return false;
  if (hasRequested) return false;
  hasRequested = true;
  if (await PermissionsAndroid.check(POST_NOTIFICATIONS)) return false;
  return (await PermissionsAndroid.request(POST_NOTIFICATIONS)) === "granted";
}
