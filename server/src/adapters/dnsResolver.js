import {Resolver} from 'node:dns/promises';

const QUERY_TIMEOUT_MS = 2500;
const QUERY_ATTEMPT_COUNT = 2;

export function createDnsResolver(
  {dnsServers},
  {timeoutMs = QUERY_TIMEOUT_MS} = {},
) {
  const resolver = new Resolver({
    timeout: timeoutMs,
    tries: QUERY_ATTEMPT_COUNT,
  });
  if (dnsServers.length > 0) {
    resolver.setServers(dnsServers);
  }
  return {
    /** Has the results and error codes of `dns.promises.resolve`, as mailauth requires. */
    resolveRecords: (name, type) => resolver.resolve(name, type),
  };
}
