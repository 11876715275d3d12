/** Splits at the last `@`, since a quoted local part may contain one. */
export function splitAddress(address) {
  const separatorIndex = address.lastIndexOf('@');
  return {
    localPart: address.slice(0, Math.max(separatorIndex, 0)),
    domainName: address.slice(separatorIndex + 1),
  };
}

/** Returns `{address, name}`, where `name` is empty unless the message has one for `address`. */
export function getParticipant({displayNames}, address) {
  return {
    address,
    // An address from a header can be any text, such as `constructor`.
    name: Object.hasOwn(displayNames, address) ? displayNames[address] : '',
  };
}
