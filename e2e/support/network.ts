import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';

/**
 * One device's line to the server: a relay that can be cut. The browser's own offline mode leaves
 * open sockets and the service worker connected, so a test could pass without being offline.
 */
export async function startLine(serverPort: () => number) {
  const open = new Set<net.Socket>();
  let isCut = false;

  const relay = net.createServer({ noDelay: true }, (device) => {
    if (isCut) return void device.destroy();
    const server = net.connect({ host: '127.0.0.1', port: serverPort(), noDelay: true });
    open.add(device);
    device.pipe(server).pipe(device);
    server.on('error', () => device.destroy());
    device.on('error', () => device.destroy());
    device.on('close', () => {
      open.delete(device);
      server.destroy();
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const socket of open) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cut,
    mend() {
      isCut = false;
    },
    close() {
      cut();
      relay.close();
    },
  };
}
