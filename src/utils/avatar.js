/** Maps `address` to an index below `paletteSize`, whatever its letter case. */
export function getPaletteIndex(address, paletteSize) {
  const hash = [...address.toLowerCase()].reduce(
    (total, character) => (total * 31 + character.codePointAt(0)) % 1000003,
    0,
  );
  return hash % paletteSize;
}
