import type { ApiPlugin } from '../../dependencies';
import { UNLIMITED_PUBLIC_ACCESS } from '../../plugins/access-control';

/** Serves, for each configured platform, the file that lets invite links open the app directly. */
export const appLinkRoutes: ApiPlugin = async (app, { config }) => {
  const { APPLICATION_ID, APPLE_TEAM_ID, ANDROID_CERTIFICATE_FINGERPRINTS } = config;
  const routeOptions = { config: UNLIMITED_PUBLIC_ACCESS };

  if (APPLE_TEAM_ID) {
    app.get('/.well-known/apple-app-site-association', routeOptions, () => ({
      applinks: {
        details: [
          { appIDs: [`${APPLE_TEAM_ID}.${APPLICATION_ID}`], components: [{ '/': '/invite/*' }] },
        ],
      },
    }));
  }

  if (ANDROID_CERTIFICATE_FINGERPRINTS) {
    app.get('/.well-known/assetlinks.json', routeOptions, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ]);
  }
};
