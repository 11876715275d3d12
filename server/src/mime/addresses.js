/** Splits at the last `@`, since a quoted local part may contain one. */
export function splitAddress(address) {
  const separatorIndex = address.lastIndexOf('@');
  return {
    localPart: address.slice(0, Math.max(separatorIndex, 0)),
    domainName: address.slice(separatorIndex + 1),
  };
}
