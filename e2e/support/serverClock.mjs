// Preloaded into a server under test, whose clock then follows the test's messages.
import { shiftClock } from './shiftClock.mjs';

// The processes that the server starts keep the real clock.
process.execArgv = [];
shiftClock(Number(process.env.CLOCK_OFFSET));
process.on('message', (offset) => {
  shiftClock(offset);
  process.send('shifted');
});
process.channel.unref();
