import type { ServerSettings } from '@server/lib/dependencies';

/** The files, by path, that let the app open this host's links and use its passkeys. */
export function createAssociationFiles({
  appleTeamId,
  applicationId,
  androidCertificateFingerprints,
}: ServerSettings): Map<string, unknown> {
  const appleAppIds = [`${appleTeamId}.${applicationId}`];
  const components = ['/event/*', '/join', '/recover'].map((pattern) => ({ '/': pattern }));
  return new Map<string, unknown>([
    [
      '/.well-known/apple-app-site-association',
      { applinks: { details: [{ appIDs: appleAppIds, components }] }, webcredentials: { apps: appleAppIds } },
    ],
    [
      '/.well-known/assetlinks.json',
      [
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: applicationId,
            sha256_cert_fingerprints: androidCertificateFingerprints.map((fingerprint) =>
              fingerprint.toUpperCase(),
            ),
          },
        },
      ],
    ],
  ]);
}
