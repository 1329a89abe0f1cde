import path from 'node:path';

/** The flows use this port and the next two, and a database and Redis prefix named after it. */
const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 8100);

export const API_URL = `http://127.0.0.1:${BASE_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${BASE_PORT + 1}`;
/** Of the phones, the accounts and the seed, so that all of them agree on today's date. */
export const TIME_ZONE = 'Europe/Helsinki';
const DATA_DIRECTORY = path.resolve(__dirname, '../../.cache/e2e');

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost:5432');
databaseUrl.pathname = `waypace_e2e_${BASE_PORT}`;

// Worker processes inherit the id. It keeps an earlier run's rate limits and jobs out of this one.
process.env.E2E_RUN_ID ??= String(Date.now());

export const SERVER_ENVIRONMENT = {
  TZ: TIME_ZONE,
  API_PORT: String(BASE_PORT),
  PREVIEW_PORT: String(BASE_PORT + 1),
  SMTP_PORT: String(BASE_PORT + 2),
  PUBLIC_URL: API_URL,
  CORS_ORIGINS: JSON.stringify([PREVIEW_URL]),
  DATABASE_URL: databaseUrl.href,
  REDIS_KEY_PREFIX: `waypace-e2e-${BASE_PORT}-${process.env.E2E_RUN_ID}`,
  UPLOAD_DIRECTORY: path.join(DATA_DIRECTORY, 'uploads'),
  MAP_DATA_DIRECTORY: path.join(DATA_DIRECTORY, 'maps'),
  MAILBOX_DIRECTORY: path.join(DATA_DIRECTORY, 'mail'),
};
