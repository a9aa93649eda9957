import { createServer as createHttpServer, get } from "node:http";
import { createServer } from "node:net";
import { createServer as createTlsServer } from "node:tls";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { createLoopbackNetwork } from "../../dev/network/loopbackNetwork";
import { nodeCrypto } from "../../dev/network/nodeCrypto";
import { startServer } from "../../dev/network/servers";
import { createDeferred, ignoreError } from "../../src/shared/async";

const VIRTUAL_PORT = 8009;

async function createNetworkWithHost() {
  const network = createLoopbackNetwork();
  onTestFinished(network.close);
  const host = await network.addHost();
  const target = { host: host.getAddress(), port: VIRTUAL_PORT, timeoutMs: 20_000 };
  return { network, phone: network.phone, host, target };
}

describe("the loopback network", () => {
  it("routes the same virtual port of two hosts to different servers", async () => {
    const { network, phone, host } = await createNetworkWithHost();
    const secondHost = await network.addHost();
    await host.listen(
      createHttpServer((_, response) => response.end("first")),
      80,
    );
    await secondHost.listen(
      createHttpServer((_, response) => response.end("second")),
      80,
    );
    expect((await phone.http.get(`http://${secondHost.getAddress()}/`)).data).toBe("second");
  });

  it("refuses a listening server that is not one of its hosts", async () => {
    const { phone } = await createNetworkWithHost();
    const { port, close } = await startServer(createHttpServer((_, response) => response.end()));
    onTestFinished(close);
    await expect(phone.http.get(`http://127.0.0.1:${port}/`)).rejects.toThrow("EHOSTUNREACH");
    await expect(phone.http.get(`https://127.0.0.1:${port}/`)).rejects.toThrow("not supported");
    await expect(phone.connectTcp({ host: "127.0.0.1", port, timeoutMs: 1000 })).rejects.toThrow(
      "EHOSTUNREACH",
    );
  });

  it("reports the RSA key of a TLS peer", async () => {
    const { phone, host, target } = await createNetworkWithHost();
    const identity = await nodeCrypto.createClientIdentity("TV");
    const server = createTlsServer({ cert: identity.certificatePem, key: identity.privateKeyPem });
    await host.listen(server, VIRTUAL_PORT);
    const connection = await phone.connectTls(target);
    expect(await connection.getPeerPublicKey()).toEqual(identity.publicKey);
  });

  it("releases the socket of a TLS handshake that times out", async () => {
    const { network, phone, host, target } = await createNetworkWithHost();
    await host.listen(createServer(), VIRTUAL_PORT);
    await expect(phone.connectTls({ ...target, timeoutMs: 20 })).rejects.toThrow("timed out");
    await expect.poll(network.countPhoneHandles).toBe(0);
  });

  it("drops the phone's connections when Wi-Fi goes off", async () => {
    const { network, phone, host, target } = await createNetworkWithHost();
    await host.listen(createServer(), VIRTUAL_PORT);
    const onClose = vi.fn();
    (await phone.connectTcp(target)).setHandlers({ onData: vi.fn(), onClose });
    network.setWifiEnabled(false);
    await expect.poll(() => onClose.mock.calls).toHaveLength(1);
  });

  it("shows the phone the virtual address of a host that connects to it", async () => {
    const { network, phone, host } = await createNetworkWithHost();
    const peerAddress = createDeferred<string>();
    const server = await phone.listenTcp(network.phoneAddress, ({ remoteAddress }) =>
      peerAddress.resolve(remoteAddress),
    );
    onTestFinished(server.close);
    get({ host: network.phoneAddress, port: server.port, agent: host.httpAgent }).on(
      "error",
      ignoreError,
    );
    expect(await peerAddress.promise).toBe(host.getAddress());
  });

  it("delivers an SSDP response from the address of the host", async () => {
    const { network, phone, host } = await createNetworkWithHost();
    host.answerSsdp((searchTarget) => [`found ${searchTarget}`]);
    const onMessage = vi.fn();
    const socket = await phone.openUdp({ localAddress: network.phoneAddress, onMessage });
    await socket.send(
      Buffer.from("M-SEARCH * HTTP/1.1\r\nST: urn:tv\r\n\r\n"),
      1900,
      host.getAddress(),
    );
    await expect
      .poll(() => onMessage.mock.calls)
      .toEqual([[Buffer.from("found urn:tv"), host.getAddress()]]);
  });

  it("announces a DNS-SD service again when its host moves", async () => {
    const { phone, host } = await createNetworkWithHost();
    host.advertiseDnsSd("googlecast", { instanceName: "TV", port: VIRTUAL_PORT, txt: {} });
    const addresses: string[] = [];
    onTestFinished(phone.browseDnsSd("googlecast", (service) => addresses.push(service.host)));
    await expect.poll(() => addresses).toHaveLength(1);
    host.setAddress("127.0.0.50");
    await expect.poll(() => addresses).toEqual(["127.0.0.2", "127.0.0.50"]);
  });
});
