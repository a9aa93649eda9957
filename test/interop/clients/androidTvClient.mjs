// Pairs the npm client androidtv-remote with a TV on 127.0.0.1 and presses Volume up. It runs in
// a child process because it reconnects forever. The parent sends the code as an IPC message.
import { AndroidRemote, RemoteDirection, RemoteKeyCode } from "androidtv-remote";

const [pairingPort, remotePort] = process.argv.slice(2).map(Number);
const remote = new AndroidRemote("127.0.0.1", {
  pairing_port: pairingPort,
  remote_port: remotePort,
});

remote.on("secret", () => process.send("codeNeeded"));
process.on("message", (code) => remote.sendCode(code));
process.on("disconnect", () => process.exit());
remote.once("powered", () =>
  remote.sendKey(RemoteKeyCode.KEYCODE_VOLUME_UP, RemoteDirection.SHORT),
);
await remote.start();
