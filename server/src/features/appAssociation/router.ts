import { Router } from 'express';

export interface AppAssociation {
  appleAppIds: string[];
  androidApplicationId: string;
  androidCertFingerprints: string[];
}

/** Serves the files with which password managers link the app to this server's domain. */
export function createAppAssociationRouter({
  appleAppIds,
  androidApplicationId,
  androidCertFingerprints,
}: AppAssociation): Router {
  const router = Router();

  if (appleAppIds.length > 0) {
    router.get('/apple-app-site-association', (_request, response) => {
      response.json({ webcredentials: { apps: appleAppIds } });
    });
  }

  if (androidCertFingerprints.length > 0) {
    router.get('/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.get_login_creds'],
          target: {
            namespace: 'android_app',
            package_name: androidApplicationId,
            sha256_cert_fingerprints: androidCertFingerprints,
          },
        },
      ]);
    });
  }

  return router;
}
