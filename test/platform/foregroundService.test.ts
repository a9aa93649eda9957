/** The JavaScript half of react-native-background-actions runs unchanged. */
import { afterEach, beforeEach, expect, it, vi } from "vitest";

import type { BackgroundTask } from "../../src/features/casting/services";
import { SERVICE_START_TIMEOUT_MS } from "../../src/platform/foregroundService";
import { createDeferred } from "../../src/shared/async";

const { serviceModule, AppRegistry, PermissionsAndroid } = vi.hoisted(() => ({
  serviceModule: { start: vi.fn(), stop: vi.fn(), updateNotification: vi.fn() },
  AppRegistry: { registerHeadlessTask: vi.fn() },
  PermissionsAndroid: { check: vi.fn(), request: vi.fn() },
}));
vi.mock("react-native", () => ({
  AppRegistry,
  PermissionsAndroid,
  Platform: { OS: "android", Version: 35 },
  NativeModules: { RNBackgroundActions: serviceModule },
  NativeEventEmitter: class {
    addListener() {}
  },
}));

const NOTIFICATION = { title: "Casting to Living room TV", description: "Sunset" };

let task: BackgroundTask;

/** Android runs the headless task once the service is in the foreground. */
async function runHeadlessTask() {
  await vi.advanceTimersByTimeAsync(0);
  const [, getHeadlessTask] = AppRegistry.registerHeadlessTask.mock.lastCall!;
  void getHeadlessTask()();
  await vi.advanceTimersByTimeAsync(0);
}

async function startTask() {
  await Promise.all([task.start(NOTIFICATION), runHeadlessTask()]);
}

beforeEach(async () => {
  vi.resetAllMocks();
  vi.resetModules();
  task = (await import("../../src/platform/foregroundService")).createForegroundService();
  vi.useFakeTimers();
});
afterEach(() => vi.useRealTimers());

it("defers a stop until the service is in the foreground", async () => {
  void task.start(NOTIFICATION);
  void task.stop();
  await vi.advanceTimersByTimeAsync(0);
  expect(serviceModule.stop).not.toHaveBeenCalled();
  await runHeadlessTask();
  expect(serviceModule.stop).toHaveBeenCalledOnce();
});

it("updates the notification of a running service without restarting it", async () => {
  await startTask();
  await task.start({ ...NOTIFICATION, description: "Harbour" });
  expect(serviceModule.start).toHaveBeenCalledOnce();
  expect(serviceModule.updateNotification.mock.lastCall?.[0].taskDesc).toBe("Harbour");
});

it("stops and rejects when the service never reaches the foreground", async () => {
  const rejection = expect(task.start(NOTIFICATION)).rejects.toThrow("did not start");
  await vi.advanceTimersByTimeAsync(SERVICE_START_TIMEOUT_MS);
  await rejection;
  expect(serviceModule.stop).toHaveBeenCalledOnce();
});

it("starts during the permission prompt and reposts the notification once granted", async () => {
  const prompt = createDeferred<string>();
  PermissionsAndroid.request.mockReturnValue(prompt.promise);
  await startTask();
  expect(serviceModule.updateNotification).not.toHaveBeenCalled();
  prompt.resolve("granted");
  await vi.advanceTimersByTimeAsync(0);
  expect(serviceModule.updateNotification.mock.lastCall?.[0].taskTitle).toBe(NOTIFICATION.title);
});

it("does not repost the notification when the permission was already granted", async () => {
  PermissionsAndroid.check.mockResolvedValue(true);
  await startTask();
  expect(serviceModule.updateNotification).not.toHaveBeenCalled();
});

it("prompts for the notification permission only once per launch", async () => {
  PermissionsAndroid.request.mockResolvedValue("denied");
  await startTask();
  await task.stop();
  await startTask();
  expect(PermissionsAndroid.request).toHaveBeenCalledOnce();
});
