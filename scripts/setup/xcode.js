// Expo SDK 54 lacks the scene life cycle, which later ones require.
const NEWEST_XCODE = 26;

/**
 * Why the app can't be built with this Xcode, if it can't.
 * @param {string | null} versionText what `xcodebuild -version` prints
 * @returns {string | undefined}
 */
export function xcodeProblem(versionText) {
  const [, version, major] = /^Xcode ((\d+)\S*)/m.exec(versionText ?? '') ?? [];
  const remedy = `Install Xcode ${NEWEST_XCODE}, and select it with xcode-select or DEVELOPER_DIR.`;
  if (!version) return `Xcode was not found. ${remedy}`;
  return Number(major) > NEWEST_XCODE
    ? `This is Xcode ${version}, with which an Expo SDK 54 app crashes at launch. ${remedy}`
    : undefined;
}
