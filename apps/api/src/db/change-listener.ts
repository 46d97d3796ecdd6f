import { EventEmitter } from 'node:events';

import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';

import type { Database } from './database';

const RECONNECT_DELAY_MS = 500;

export interface ChangeListener {
  /** Calls `listener` whenever a change may have been committed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  close(): Promise<void>;
}

/** Listens for the notifications of the `record_change` trigger, and reconnects after a failure. */
export async function startChangeListener(
  database: Database,
  logger: FastifyBaseLogger,
): Promise<ChangeListener> {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (!isClosed) reconnectTimer = setTimeout(() => void openConnection(), RECONNECT_DELAY_MS);
  }

  async function openConnection(): Promise<void> {
    client = database.createDedicatedClient();
    client.on('notification', () => emitter.emit('change'));
    client.once('error', (error) => logger.warn({ err: error }, 'LISTEN connection lost'));
    client.on('end', scheduleReconnect);
    try {
      await client.connect();
      await client.query('LISTEN record_changes');
      // Notifications sent while disconnected are lost.
      emitter.emit('change');
    } catch (error) {
      logger.warn({ err: error }, 'LISTEN connection failed');
      await client.end();
      scheduleReconnect();
    }
  }

  await openConnection();

  return {
    subscribe(listener) {
      emitter.on('change', listener);
      if (isClosed) listener();
      return () => emitter.off('change', listener);
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      // Releases the waiting sync requests, so that shutdown does not wait for their timeouts.
      emitter.emit('change');
      await client.end();
    },
  };
}
