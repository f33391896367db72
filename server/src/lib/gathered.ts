import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Turns work on a list into work on one input, so that a busy server shares each trip to the database among many calls.
 * An input that finds no work under way starts at once. Any other waits for that work and `pauseMs` more, and goes
 * with all that arrive meanwhile.
 */
export function gathered<Input, Outcome>(
  pauseMs: number,
  work: (inputs: Input[]) => Promise<Outcome>,
): (input: Input) => Promise<Outcome> {
  let underWay: Promise<unknown> | null = null;
  let next: { inputs: Input[]; outcome: Promise<Outcome> } | null = null;

  function start(inputs: Input[]): Promise<Outcome> {
    next = null;
    const outcome = work(inputs).finally(() => (underWay = null));
    underWay = outcome.catch(() => {});
    return outcome;
  }

  return (input) => {
    if (!next) {
      if (!underWay) return start([input]);
      const inputs: Input[] = [];
      next = { inputs, outcome: underWay.then(() => sleep(pauseMs)).then(() => start(inputs)) };
    }
    next.inputs.push(input);
    return next.outcome;
  };
}
