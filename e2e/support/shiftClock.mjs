/**
 * Moves this realm's clock by a fixed number of milliseconds and leaves it running. It also runs inside
 * pages, so it must not refer to anything outside itself.
 * @param {number} offset
 */
export function shiftClock(offset) {
  const isInstalled = 'clockOffset' in globalThis;
  globalThis.clockOffset = offset;
  if (isInstalled) return;
  const realNow = Date.now;
  const now = () => realNow() + globalThis.clockOffset;
  Date.now = now;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
  });
}
