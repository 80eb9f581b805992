import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

/** A loopback TCP relay to PostgreSQL. Stopping it looks like a restart, and affects no other client. */
export async function startDatabaseRelay(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const relay = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    const upstream = connect({ port: Number(target.port || 5432), host: target.hostname, noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  const { port } = relay.address();

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    stop() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
    start: () => once(relay.listen(port, "127.0.0.1"), "listening"),
  };
}
