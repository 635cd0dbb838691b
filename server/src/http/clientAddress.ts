import type {FastifyRequest} from 'fastify';
import ipaddr from 'ipaddr.js';

/** The caller's network, for limits. One IPv6 subscriber has a whole /64. */
export function clientAddress({ip}: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}
