import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';

/** Starts an Express app on a loopback port for the current test. */
export async function startTestServer() {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return { app, url: `http://127.0.0.1:${server.address().port}` };
}

export function createRecordingLogger() {
  const entries = [];
  const createWriter = (severity) => (message, fields) =>
    entries.push({ severity, message, ...fields });
  return {
    entries,
    info: createWriter('info'),
    warn: createWriter('warn'),
    error: createWriter('error'),
  };
}
