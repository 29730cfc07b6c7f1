import { once } from 'node:events';
import { Router, static as serveStatic, type Express } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import type { Emulators } from './emulators';

/** Returns a function that stops the server. */
export async function startHttpServer(
  app: Express,
  port: number,
  host = '127.0.0.1',
): Promise<() => void> {
  const server = app.listen(port, host);
  await once(server, 'listening');
  return () => {
    server.close();
    server.closeAllConnections();
  };
}

/** Gives the app one address for the API and Auth, while the emulators stay on loopback. */
export function createEmulatorProxy({ functionsUrl, authHost }: Emulators): Router {
  return Router()
    .use('/api', createProxyMiddleware({ target: `${functionsUrl}/api` }))
    .use(
      createProxyMiddleware({
        target: `http://${authHost}`,
        pathFilter: ['/identitytoolkit.googleapis.com', '/securetoken.googleapis.com'],
      }),
    );
}

export function createWebAppRoutes(directory: string): Router {
  return Router()
    .use(serveStatic(directory, { dotfiles: 'allow' }))
    .get('/*path', (_request, response) => response.sendFile('index.html', { root: directory }));
}
