export interface BundleSource {
  /** Relative to the project root, with forward slashes. */
  path: string;
  content: string;
}

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|server|scripts|e2e|benchmarks)\/|\.(test|web)\.[jt]sx?$|node_modules\/(react-dom|react-native-web|better-sqlite3|@sqlite\.org|fastify|pg)\//;

/** Reanimated imports these by their full names on every platform. */
const REANIMATED_WEB_DIRECTORY =
  'node_modules/react-native-reanimated/src/layoutReanimation/web/';

const NETWORK_API_PATTERN =
  /(?<![.\w])fetch\(|\b(XMLHttpRequest|WebSocket|EventSource)\b/;

/** Library features that load a URL. */
const REMOTE_LOADER_PATTERN =
  /\b(downloadFile|uploadFiles|SvgUri|SvgFromUri)\b|'(react-native-blob-util|expo\/fetch)'|uri: ['`]http|\bdownload: true/;

const AXIOS_IMPORT_PATTERN = /^import (?!type )[^;]*'axios'/m;
const NET_INFO_IMPORT = "'@react-native-community/netinfo'";
const DISABLED_PROBE = 'reachabilityShouldRun: () => false';
const BACKUP_CLIENT_DIRECTORY = 'app/services/api/';

/** The packages that contain network code, each with the reason that it is acceptable. */
const REVIEWED_PACKAGES: Record<string, string> = {
  '@react-native-community/netinfo': 'Its reachability probe is off.',
  '@tanstack/query-core': 'It only has methods named fetch.',
  axios: 'It is the backup client.',
  expo: 'It defines fetch.',
  papaparse: 'It downloads only with the option `download`.',
  'react-native': 'It defines XMLHttpRequest and WebSocket.',
  'react-native-blob-util': 'react-native-pdf gets only file URIs.',
  'react-native-svg': 'Only SvgUri and SvgCssUri fetch.',
  'whatwg-fetch': 'It defines fetch.',
};

function getPackageName(sourcePath: string): string | undefined {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1];
}

function removeComments(content: string): string {
  return content.replace(/^\s*(\/\/|\/?\*).*$/gm, '');
}

function canReachNetwork({path, content}: BundleSource): boolean {
  const code = removeComments(content);
  const packageName = getPackageName(path);
  if (packageName !== undefined) {
    return (
      !(packageName in REVIEWED_PACKAGES) && NETWORK_API_PATTERN.test(code)
    );
  }
  return (
    NETWORK_API_PATTERN.test(code) ||
    REMOTE_LOADER_PATTERN.test(code) ||
    (AXIOS_IMPORT_PATTERN.test(code) &&
      !path.startsWith(BACKUP_CLIENT_DIRECTORY)) ||
    (code.includes(NET_INFO_IMPORT) && !code.includes(DISABLED_PROBE))
  );
}

/** Returns the paths of `sources` that belong to development tools, the server or the web. */
export function findDevelopmentSources(
  sources: readonly BundleSource[],
): string[] {
  return sources
    .map(source => source.path)
    .filter(path => DEVELOPMENT_SOURCE_PATTERN.test(path))
    .filter(path => !path.startsWith(REANIMATED_WEB_DIRECTORY));
}

/** Returns the paths of `sources` that can make a request other than through the backup client. */
export function findNetworkSources(sources: readonly BundleSource[]): string[] {
  return sources.filter(canReachNetwork).map(source => source.path);
}
