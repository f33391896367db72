import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gathered } from './gathered.ts';

test('an input starts at once when nothing is under way, and those that follow it go together', async () => {
  const lists = [];
  const add = gathered(1, async (inputs) => (lists.push([...inputs]), inputs.join('')));
  const first = add('a');
  assert.deepEqual(lists, [['a']]);
  assert.deepEqual(await Promise.all([first, add('b'), add('c')]), ['a', 'bc', 'bc']);
  void add('d');
  assert.deepEqual(lists, [['a'], ['b', 'c'], ['d']]);
});

test('a failure reaches the callers of its own list, and no others', async () => {
  const add = gathered(1, async (inputs) => (inputs.includes('bad') ? assert.fail() : inputs.length));
  const statuses = async (...inputs) =>
    (await Promise.allSettled(inputs.map(add))).map(({ status }) => status);
  assert.deepEqual(await statuses('bad', 'a'), ['rejected', 'fulfilled']);
  assert.deepEqual(await statuses('a', 'bad', 'b'), ['fulfilled', 'rejected', 'rejected']);
  assert.equal(await add('a'), 1);
});
