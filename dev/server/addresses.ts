import { networkInterfaces } from 'node:os';

export const LOOPBACK_HOST = '127.0.0.1';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

/** The address at which a phone or tablet reaches this computer. */
export const DEVICE_HOST = process.env.DEV_HOST ?? findLanAddress() ?? LOOPBACK_HOST;

const portOffset = Number(process.env.DEV_PORT_OFFSET ?? 0);

export const PORTS = {
  api: 3000 + portOffset,
  smtp: 1025 + portOffset,
  inbox: 1080 + portOffset,
  metro: 8081 + portOffset,
  preview: 8082 + portOffset,
};
