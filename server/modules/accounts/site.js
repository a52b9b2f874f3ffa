import { PHONE_APP_ID } from "../../../rules/phoneApp.js";

const RELATIONS = [
  "delegate_permission/common.handle_all_urls",
  "delegate_permission/common.get_login_creds",
];

const NOT_API = { schema: { hide: true } };

/** The files by which Android and iOS learn that the phone app may use this address's passkeys. */
export function mount(site, { config: { androidCertificates, appleTeamId } }) {
  const android = {
    relation: RELATIONS,
    target: {
      namespace: "android_app",
      package_name: PHONE_APP_ID,
      sha256_cert_fingerprints: androidCertificates,
    },
  };
  site.get("/.well-known/assetlinks.json", NOT_API, () =>
    androidCertificates.length ? [android] : [],
  );
  site.get("/.well-known/apple-app-site-association", NOT_API, () => ({
    webcredentials: { apps: appleTeamId ? [`${appleTeamId}.${PHONE_APP_ID}`] : [] },
  }));
}
