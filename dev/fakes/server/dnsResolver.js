import {createPublicKey} from 'node:crypto';

/** An in-memory DNS whose records have the shapes that `dns.promises.resolve` returns. */
export function createFakeDnsResolver() {
  const recordsByName = new Map();
  const errorCodesByName = new Map();

  return {
    async resolveRecords(name, type) {
      const recordsByType = recordsByName.get(name.toLowerCase());
      if (errorCodesByName.has(name) || !recordsByType?.[type]?.length) {
        const code =
          errorCodesByName.get(name) ??
          (recordsByType ? 'ENODATA' : 'ENOTFOUND');
        throw Object.assign(
          new Error(`${type} query for ${name} failed with ${code}`),
          {code},
        );
      }
      return recordsByType[type];
    },

    /** Fails every query for `name` with `code`, such as ETIMEOUT or ENOTFOUND. */
    failQueries(name, code) {
      errorCodesByName.set(name, code);
    },

    restoreQueries(name) {
      errorCodesByName.delete(name);
    },

    setRecords(name, type, records) {
      recordsByName.set(name, {...recordsByName.get(name), [type]: records});
    },
  };
}

/** Publishes the DKIM and DMARC records that an operator publishes for the free-domain zone. */
export function publishZoneRecords(
  dnsResolver,
  {freeDomainZone, dkimSelector, dkimPrivateKey},
) {
  const publicKey = createPublicKey(dkimPrivateKey)
    .export({type: 'spki', format: 'der'})
    .toString('base64');
  dnsResolver.setRecords(
    `${dkimSelector}._domainkey.${freeDomainZone}`,
    'TXT',
    [[`v=DKIM1; k=rsa; p=${publicKey}`]],
  );
  dnsResolver.setRecords(`_dmarc.${freeDomainZone}`, 'TXT', [
    ['v=DMARC1; p=reject; adkim=r; aspf=r'],
  ]);
}
