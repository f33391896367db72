import { readFile, stat } from 'node:fs/promises';
import { getSystemErrorMap, parseArgs } from 'node:util';
import { LIMITS } from '@newsletter/shared';
import type { NoticeFile } from './pages/files.ts';
import { readNotice } from './readNotice.ts';
import { RefusedFile } from './refusedFile.ts';

const USAGE = `Usage: read [options] FILE...

Reads photos (JPEG, PNG, WebP, HEIC) and PDFs as the pages of one school notice, and prints its entries as JSON.

  --today YYYY-MM-DD  the day the notice was received (default: today)
  --locale TAG        such as en-GB; settles 4/11 when the notice does not (default: this computer's)
  --debug DIR         draws each stage of each page into DIR
  -h, --help          shows this text`;

const OPTIONS = {
  today: { type: 'string' },
  locale: { type: 'string' },
  debug: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
} as const;

const EXIT = { read: 0, refused: 1, misused: 2 };

class Misuse extends Error {}

function parseOptions(args: string[]) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new Misuse((error as Error).message);
  }
}

// Canada writes dates as YYYY-MM-DD.
function checkedDay(day = new Date().toLocaleDateString('en-CA')): string {
  if (new Date(day).toJSON()?.slice(0, 10) === day) return day;
  throw new Misuse(`--today needs a real date, written like 2027-03-12, not “${day}”.`);
}

function checkedLocale(tag = Intl.DateTimeFormat().resolvedOptions().locale): string {
  try {
    return new Intl.Locale(tag.replace('_', '-')).baseName;
  } catch {
    throw new Misuse(`--locale needs a language tag, such as en-GB, not “${tag}”.`);
  }
}

async function load(name: string): Promise<NoticeFile> {
  if ((await stat(name)).size > LIMITS.pageBytes) throw new RefusedFile('too-large', name);
  const bytes = await readFile(name).catch((error: Error) =>
    Promise.reject(Object.assign(error, { path: name })),
  );
  return { name, bytes };
}

async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseOptions(args);
  if (values.help) return console.log(USAGE);
  if (!positionals.length) throw new Misuse('Name at least one photo or PDF to read.');
  const context = { today: checkedDay(values.today), locale: checkedLocale(values.locale) };
  const files: NoticeFile[] = [];
  for (const name of positionals) files.push(await load(name));

  const result = await readNotice(files, {
    ...context,
    withPictures: values.debug !== undefined,
    onProgress: ({ page, pages }) => console.error(`Reading page ${page} of ${pages}`),
  });
  if (values.debug !== undefined) await (await import('./debug.ts')).drawStages(result, values.debug);
  result.reading.pages.forEach(({ problem, file }, index) => {
    if (problem) console.error(`Page ${index + 1} (${positionals[file - 1]}) was not fully read: ${problem}`);
  });
  console.log(JSON.stringify(result.reading, null, 2));
}

/** The `read` command. Returns its exit code. */
export async function readCommand(args: string[]): Promise<number> {
  try {
    await run(args);
    return EXIT.read;
  } catch (error) {
    const { errno, path } = error as NodeJS.ErrnoException;
    if (error instanceof Misuse) console.error(`${error.message}\n\n${USAGE}`);
    else if (error instanceof RefusedFile) console.error(error.message);
    else if (errno && path !== undefined)
      console.error(`Cannot use “${path}”: ${getSystemErrorMap().get(errno)?.[1]}.`);
    else throw error;
    return error instanceof Misuse ? EXIT.misused : EXIT.refused;
  }
}
