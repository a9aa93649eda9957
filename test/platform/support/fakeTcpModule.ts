/** A stand-in for the native half of react-native-tcp-socket; its JavaScript half runs unchanged. */
import { EventEmitter } from "node:events";

import { vi } from "vitest";

const nativeEvents = new EventEmitter().setMaxListeners(0);

export const Platform = { OS: "android" };

export const tcpModule = {
  connect: vi.fn<(socketId: number, host: string, port: number) => void>(),
  startTLS: vi.fn<(socketId: number, options: Record<string, string>) => void>(),
  write: vi.fn<(socketId: number, base64: string, messageId: number) => void>(),
  listen: vi.fn<(serverId: number) => void>(),
  getPeerCertificate: vi.fn(),
  setNoDelay: vi.fn(),
  destroy: vi.fn(),
  close: vi.fn(),
  end: vi.fn(),
};

export const NativeModules = { TcpSockets: tcpModule };

export class NativeEventEmitter {
  addListener(eventName: string, listener: (event: object) => void) {
    nativeEvents.on(eventName, listener);
    return { remove: () => nativeEvents.off(eventName, listener) };
  }
}

export function emitNativeEvent(eventName: string, id: number, fields: object = {}): void {
  nativeEvents.emit(eventName, { id, ...fields });
}
