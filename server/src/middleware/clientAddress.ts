import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The key for per-client limits. One IPv6 subscriber owns a whole /64. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}
