/** Plays the reader, for tests of the queue around it. A file is JSON that says how to behave. */
import { existsSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import workerpool from 'workerpool';
import { confineProcess } from '../lib/confineProcess.ts';

confineProcess(400);

const scriptOf = ({ bytes }) => JSON.parse(Buffer.from(bytes).toString());

function misbehave(how) {
  if (how === 'crash') process.kill(process.pid, 'SIGKILL');
  if (how === 'throw') throw new Error('The reader broke.');
  const ballast = how === 'swell' && Buffer.alloc(500 * 1024 * 1024, 1);
  while (how === 'hang' || ballast);
}

workerpool.worker({
  admit(files) {
    for (const file of files) misbehave(scriptOf(file).admit);
    return { value: files.map((file) => ({ ...file, contentType: 'image/jpeg', pageCount: 1 })) };
  },
  async read({ files }) {
    for (const [index, { read, waitFor, pidFile }] of files.map(scriptOf).entries()) {
      workerpool.workerEmit(index + 1);
      if (pidFile) writeFileSync(pidFile, String(process.pid));
      while (waitFor && !existsSync(waitFor)) await sleep(10);
      misbehave(read);
    }
    const pages = files.map((file, index) => ({
      file: index + 1,
      width: 10,
      height: 10,
      problem: scriptOf(file).problem ?? null,
    }));
    const sections = files.flatMap((file) => scriptOf(file).sections ?? []);
    return {
      value: {
        reading: { title: 'Spring dates', sections, unusedLines: [], pages },
        pictures: pages.map(({ file }) => Buffer.from(`straightened page ${file}`)),
      },
    };
  },
});
