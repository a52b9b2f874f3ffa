/** The Android package and iOS bundle identifier, as in mobile/app.json. */
export const PHONE_APP_ID = "id.sch.portalsekolah";
