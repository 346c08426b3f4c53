import { createReadStream } from 'node:fs';
import { CommandError } from '../../cli/CommandError.js';

/** Yields a file's text in chunks, without its BOM. */
export async function* readText(filePath: string, encoding: string): AsyncIterable<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const chunks: AsyncIterable<Buffer> = createReadStream(filePath);

  try {
    for await (const chunk of chunks) {
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    if (error instanceof TypeError) {
      throw new CommandError(
        `The file is not ${encoding} text. Save it as "CSV UTF-8" or .xlsx, ` +
          'or pass its encoding, such as --encoding windows-1252 or --encoding utf-16le.',
        { cause: error },
      );
    }
    throw error;
  }
}
