import pLimit from "p-limit";
import BackgroundService from "react-native-background-actions";

import {
  SESSION_URL,
  type BackgroundTask,
  type SessionNotification,
} from "../features/casting/services";
import { createDeferred, ignoreError, withTimeout } from "../shared/async";
import { requestNotificationPermission } from "./notificationPermission";

export const SERVICE_START_TIMEOUT_MS = 10_000;

async function startService({ title, description }: SessionNotification) {
  const taskStarted = createDeferred();
  const runTask = () => {
    taskStarted.resolve();
    // Never settles: the library would respond by stopping whichever service runs by then.
    return createDeferred().promise;
  };

  // The icon and the service type are added to the build by plugins/withCastService.js.
  await BackgroundService.start(runTask, {
    taskName: "CastSession",
    taskTitle: title,
    taskDesc: description,
    taskIcon: { name: "notification_icon", type: "drawable" },
    linkingURI: SESSION_URL,
    foregroundServiceType: ["connectedDevice"],
  });

  // Android kills an app that stops its service before the service has entered the foreground.
  // The task starts only after that point.
  try {
    await withTimeout(
      taskStarted.promise,
      SERVICE_START_TIMEOUT_MS,
      () => new Error(`Foreground service did not start within ${SERVICE_START_TIMEOUT_MS} ms`),
    );
  } catch (error) {
    await BackgroundService.stop();
    throw error;
  }
}

/** Android only. Keeps the file server and JavaScript timers running while the phone is locked. */
export function createForegroundService(): BackgroundTask {
  const runInOrder = pLimit(1);

  /** Android drops a notification that is posted before the permission is granted. */
  async function repostNotificationAfterPrompt() {
    if (!(await requestNotificationPermission())) return;
    await runInOrder(async () => {
      if (BackgroundService.isRunning()) await BackgroundService.updateNotification({});
    });
  }

  return {
    start: (notification) =>
      runInOrder(async () => {
        if (BackgroundService.isRunning()) {
          const { title, description } = notification;
          return BackgroundService.updateNotification({ taskTitle: title, taskDesc: description });
        }
        await startService(notification);
        repostNotificationAfterPrompt().catch(ignoreError);
      }),
    stop: () => runInOrder(() => BackgroundService.stop()),
  };
}
