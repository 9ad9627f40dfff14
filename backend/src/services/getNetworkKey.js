import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_LENGTH = 64;

/** Returns the rate-limit key of `ip`. One IPv6 client can use any address in its /64. */
export function getNetworkKey(ip) {
  // A proxy can forward any text, and a closed socket has no address.
  if (!ipaddr.isValid(ip)) {
    return String(ip);
  }
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}
