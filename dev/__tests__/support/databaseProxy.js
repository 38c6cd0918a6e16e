import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { parseIntoClientConfig } from 'pg-connection-string';

/** Stands between a server and its database, so that a test can take PostgreSQL away. */
export const startDatabaseProxy = async (databaseUrl) => {
  const config = parseIntoClientConfig(databaseUrl);
  const [host, port] = [config.host, config.port || 5432];
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };

  const clients = new Set();
  const server = net.createServer({ noDelay: true }, (client) => {
    clients.add(client);
    pipeline(client, net.connect(target), client, () => clients.delete(client));
  });
  const listen = (ownPort) => once(server.listen(ownPort, '127.0.0.1'), 'listening');
  await listen(0);

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    /** Drops every connection, and refuses new ones. */
    cut: () => {
      server.close();
      for (const client of clients) client.destroy();
    },
    mend: () => listen(Number(url.port)),
  };
};
