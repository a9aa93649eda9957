import type { TvNetwork } from "../../tv/network";
import { browseDnsSd } from "./dnsSd";
import { http } from "./http";
import { connectTcp, connectTls } from "./tcpClient";
import { listenTcp } from "./tcpServer";
import { openUdp } from "./udp";

export const nativeNetwork: TvNetwork = {
  http,
  openUdp,
  connectTcp,
  connectTls,
  listenTcp,
  browseDnsSd,
};
