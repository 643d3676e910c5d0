import pg from 'pg';

export class Pool extends pg.Pool {
  readonly #clients = new Set<pg.PoolClient>();

  constructor(config: pg.PoolConfig) {
    super(config);
    // pg removes a broken client from the pool and rejects its query, so these need no handling.
    this.on('error', () => {});
    this.on('connect', (client) => {
      client.on('error', () => {});
      this.#clients.add(client);
    });
    this.on('remove', (client) => this.#clients.delete(client));
  }

  /**
   * Fails every pending query and makes the pool reconnect. Call it when the database stops
   * responding: after a failover the old sockets stay open but silent, and pg would reuse them.
   */
  resetConnections(): void {
    for (const client of this.#clients) client.connection.stream.destroy();
  }
}
