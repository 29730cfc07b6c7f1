import { Router } from 'express';
import type { ApiServices } from '../services';

/** Serves the files with which iOS and Android verify that the app may open this host's links. */
export function createAppLinkRoutes({ links }: ApiServices): Router {
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    const components = [{ '/': '/s/*' }, { '/': '/email-link' }];
    response.json({
      applinks: { details: [{ appIDs: [`${links.appleTeamId}.${links.appId}`], components }] },
    });
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    const target = {
      namespace: 'android_app',
      package_name: links.appId,
      sha256_cert_fingerprints: links.androidCertFingerprints,
    };
    response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  });

  return router;
}
