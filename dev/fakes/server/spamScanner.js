/** The standard test string that every spam filter scores as spam. */
export const GTUBE =
  'XJS*C4JDBQADN1.NSBN3*2IDNEN*GTUBE-STANDARD-ANTI-UBE-TEST-EMAIL*C.34X';

const GTUBE_SCORE = 15;

/** Scores 0 unless a message holds GTUBE, or a score was set for its Message-ID. */
export function createFakeSpamScanner() {
  const scoresByMessageId = new Map();
  let isAvailable = true;

  return {
    async scoreMessage(raw) {
      if (!isAvailable) {
        throw new Error('The fake spam scanner is unavailable');
      }
      const header = raw.toString('latin1', 0, raw.indexOf('\r\n\r\n'));
      const messageId = header.match(/^Message-ID:\s*(\S+)/im)?.[1];
      return (
        scoresByMessageId.get(messageId) ??
        (raw.includes(GTUBE) ? GTUBE_SCORE : 0)
      );
    },

    setScore(messageId, score) {
      scoresByMessageId.set(messageId, score);
    },

    setAvailable(value) {
      isAvailable = value;
    },
  };
}
