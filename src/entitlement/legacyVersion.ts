/** The first build number (`CFBundleVersion`) that was free to download. */
const FIRST_FREE_APP_VERSION = '2';

const VERSION_PATTERN = /^\d+(\.\d+)*$/;

/** Compares numerically per component; a missing component is 0. A malformed version is not legacy. */
export function isLegacyVersion(originalAppVersion: string | null): boolean {
  if (originalAppVersion === null || !VERSION_PATTERN.test(originalAppVersion)) return false;

  const originalComponents = originalAppVersion.split('.').map(Number);
  for (const [index, firstFreeComponent] of FIRST_FREE_APP_VERSION.split('.').map(Number).entries()) {
    const originalComponent = originalComponents[index] ?? 0;
    if (originalComponent !== firstFreeComponent) return originalComponent < firstFreeComponent;
  }
  return false;
}
