/**
 * Yields `{name, chunks}` for files of at most `maxFileBytes` that together hold `entries`, an async
 * iterator of buffers under that size. Read each file to its end before taking the next.
 */
export async function* groupMboxFiles(entries, maxFileBytes) {
  let next = await entries.next();

  async function* readFile() {
    let byteCount = 0;
    while (!next.done && byteCount + next.value.length <= maxFileBytes) {
      byteCount += next.value.length;
      yield next.value;
      next = await entries.next();
    }
  }

  yield {name: 'mail.mbox', chunks: readFile()};
  for (let fileNumber = 2; !next.done; fileNumber += 1) {
    yield {name: `mail-${fileNumber}.mbox`, chunks: readFile()};
  }
}
