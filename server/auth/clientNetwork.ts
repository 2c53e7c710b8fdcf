import {isIPv6} from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the rate-limit identity of `ipAddress`: an IPv4 address itself, or the /64 prefix of an
 * IPv6 address, since one subscriber can use every address in that prefix.
 */
export function getClientNetwork(ipAddress: string): string {
  const unmappedAddress = ipAddress.replace(/^::ffff:(?=\d+\.)/i, '');
  if (!isIPv6(unmappedAddress)) {
    return unmappedAddress;
  }
  const [leadingGroups, trailingGroups = []] = unmappedAddress
    .split('::')
    .map(half => half.split(':').filter(Boolean));
  const omittedGroups = Array<string>(
    IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length,
  ).fill('0');
  const prefixGroups = [...leadingGroups, ...omittedGroups, ...trailingGroups]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .map(group => parseInt(group, 16).toString(16));
  return `${prefixGroups.join(':')}::/64`;
}
