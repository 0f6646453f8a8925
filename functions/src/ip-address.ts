import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const SUBNET_GROUP_COUNT = 4;

function getIpv6Subnet(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return `${[...head, ...omittedGroups, ...tail].slice(0, SUBNET_GROUP_COUNT).join(':')}::/64`;
}

/**
 * Returns the client's IPv4 address, or its IPv6 subnet, in which it can use any address.
 * Google's front end appends the peer to `forwardedFor`. The client controls every earlier entry.
 */
export function getClientAddress(forwardedFor: string | undefined): string {
  const address = forwardedFor?.split(',').at(-1)?.trim() ?? 'unknown';
  const hasIpv4Address = address.includes('.');
  return isIPv6(address) && !hasIpv4Address ? getIpv6Subnet(address) : address;
}
