/** Stands between the server and one of its services on this machine, so that a test can break the line. */
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const POSTGRES_PORT = 5432;

export async function relayTo(address) {
  const target = new URL(address);
  const sockets = new Set();
  let state = 'open';
  /** Connections of an earlier era carry nothing more, not even their end. */
  let era = 0;

  const track = (socket) => {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  };

  const relay = createServer({ noDelay: true }, (caller) => {
    track(caller);
    if (state === 'down') return caller.resetAndDestroy();
    if (state === 'silent') return caller.resume();
    const service = track(
      connect({ host: target.hostname, port: target.port || POSTGRES_PORT, noDelay: true }),
    );
    const born = era;
    for (const [from, to] of [
      [caller, service],
      [service, caller],
    ]) {
      from.on('data', (bytes) => born === era && to.write(bytes)).on('close', () => born === era && to.end());
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  const cut = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: Object.assign(new URL(address), { host: `127.0.0.1:${relay.address().port}` }).href,
    /** Ends every connection, and each new one. */
    down() {
      state = 'down';
      cut();
    },
    /** Swallows everything. A connection that has met this stays silent for good, as after a firewall's restart. */
    silence() {
      state = 'silent';
      era++;
    },
    mend: () => (state = 'open'),
    close() {
      relay.close();
      cut();
    },
  };
}
