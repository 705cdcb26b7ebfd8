import { APP_LINK_PREFIXES } from '@golf-community/rules/common/appLinks';
import { found } from '../../http/refusals.js';
import { publicPage } from '../../plugins/webApp.js';

/** The files by which iOS and Android learn that this server's links may open the app. */
export default async function appLinkRoutes(app) {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = app.config;

  app.get('/.well-known/apple-app-site-association', publicPage, async () => {
    const components = APP_LINK_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
    return { applinks: { details: [{ appIDs: [found(IOS_APP_ID, 'file')], components }] } };
  });

  app.get('/.well-known/assetlinks.json', publicPage, async () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: found(ANDROID_CERT_SHA256, 'file'),
      },
    },
  ]);
}
