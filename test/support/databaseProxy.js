import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

const PROXY_HOST = '127.0.0.1';

const resolveAddress = databaseUrl => {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  return host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
};

/**
 * Starts a TCP proxy on loopback in front of `databaseUrl`, and returns
 * `{ databaseUrl, cut, restore, close }`. `cut` drops every connection, and each new one until `restore`.
 */
export const startDatabaseProxy = async ({ databaseUrl }) => {
  const upstreamAddress = resolveAddress(databaseUrl);
  const sockets = new Set();
  let isCut = false;

  const forwardData = (source, destination) => {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  };

  const proxy = net.createServer({ noDelay: true }, client => {
    if (isCut) {
      client.destroy();
      return;
    }
    const upstream = net.connect(upstreamAddress);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(proxy.listen(0, PROXY_HOST), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `${PROXY_HOST}:${proxy.address().port}`;
  proxyUrl.searchParams.delete('host');
  proxyUrl.searchParams.delete('port');

  const cut = () => {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  };

  return {
    databaseUrl: proxyUrl.href,
    cut,
    restore: () => {
      isCut = false;
    },
    close: async () => {
      cut();
      await once(proxy.close(), 'close');
    },
  };
};
