import {buffer} from 'node:stream/consumers';

/** The harmless EICAR test file, in two halves so that a scanner does not quarantine this source. */
export const EICAR = [
  'X5O!P%@AP[4\\PZX54(P^)7CC)7}$EICAR-STANDARD',
  'ANTIVIRUS-TEST-FILE!$H+H*',
].join('-');

export const UNSCANNABLE_CONTENT = 'FIRMPOST-UNSCANNABLE-TEST-FILE';

export function createFakeVirusScanner() {
  let isAvailable = true;

  return {
    async scanFile(chunks) {
      if (!isAvailable) {
        throw new Error('The fake virus scanner is unavailable');
      }
      const content = await buffer(chunks);
      if (content.includes(EICAR)) {
        return 'infected';
      }
      return content.includes(UNSCANNABLE_CONTENT) ? 'unscannable' : 'clean';
    },

    setAvailable(value) {
      isAvailable = value;
    },
  };
}
