/** Runs on the lab's phone and serves the exported functions of the module named in argv. */
import { createBirpc } from "birpc";
import { createRequire } from "node:module";
import { Socket } from "node:net";

import { CHANNEL_FD, createLineChannel } from "./channel";

const [modulePath = ""] = process.argv.slice(2);
const scenario = createRequire(__filename)(modulePath);
const socket = new Socket({ fd: CHANNEL_FD });
socket.on("end", () => process.exit(0));
createBirpc(scenario, createLineChannel(socket));
