import { createRequiredContext } from "../../shared/react/createRequiredContext";
import type { DeviceManager } from "./deviceManager";

export const [DeviceManagerProvider, useDeviceManager] =
  createRequiredContext<DeviceManager>("DeviceManager");
