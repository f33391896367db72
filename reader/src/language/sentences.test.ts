import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  itemsAskedIn,
  itemsListedIn,
  parse,
  readLabel,
  splitByDate,
  splitSentences,
  standingOf,
  titleOfSentence,
} from './index.ts';

describe('splitSentences', () => {
  it('does not end a sentence at an abbreviation', () => {
    assert.deepEqual(splitSentences('Mr. Lee visits on Oct. 5 at 9 a.m. Bring a pen.'), [
      'Mr. Lee visits on Oct. 5 at 9 a.m.',
      'Bring a pen.',
    ]);
  });
});

describe('splitByDate', () => {
  it('gives each dated thing its own piece', () => {
    assert.deepEqual(
      splitByDate(parse('We close on 23 December and reopen on 4 January.')).map(({ text }) => text),
      ['We close on 23 December.', 'We reopen on 4 January.'],
    );
  });
});

describe('things asked for', () => {
  for (const [text, ...expected] of [
    ['Please bring gym shoes and a water bottle.', 'gym shoes', 'water bottle'],
    ['Children should come in old clothes, and will need a towel for afterwards.', 'old clothes', 'towel'],
    ['Could you hunt down an odd sock?', 'odd sock'],
    ['Hats and water bottles are required.', 'hats', 'water bottles'],
    ["They can't take part without a signed waiver.", 'signed waiver'],
    ["Don't forget a torch.", 'torch'],
    ['We are collecting egg cartons.', 'egg cartons'],
    ['Children may bring a small toy but no electronics.', 'small toy'],
    ['Come in PE kit with a sun hat.', 'PE kit', 'sun hat'],
    ['Swimmers need a costume, towel and swim cap.', 'costume', 'towel', 'swim cap'],
    ['Sign the slip and send it back with the money.', 'slip', 'money'],
    ['We are asking each family for a plate.', 'plate'],
    ['Bring a box to carry your plants.', 'box'],
    ['Please wear red.', 'red'],
    ['Full uniform please.', 'full uniform'],
    ['They will come home with a bean plant.'],
    ['Should you have any queries, call us.'],
    ['Students should not bring phones or money.'],
    ['Lunch will be provided.'],
    ['The keeper will bring a snake.'],
    ['The children will make a lantern and take it home.'],
    ['Please take a moment to read the policy.'],
  ]) {
    it(`reads "${text}"`, () => assert.deepEqual(itemsAskedIn(parse(text)), expected));
  }

  it('splits a list into short labels', () => {
    assert.deepEqual(itemsListedIn('Swim cap, a towel (named) and 20p for the locker. No jewellery'), [
      'swim cap',
      'towel',
      '20p',
    ]);
    assert.deepEqual(itemsListedIn('Nothing needed'), []);
    assert.deepEqual(itemsListedIn('Raincoat. Bus goes at 8.40am'), ['raincoat']);
  });
});

describe('titles', () => {
  for (const [text, expected] of [
    ['Our Zoo Field Trip is on Thursday, April 15.', 'Zoo Field Trip'],
    ['Thursday, January 14 is Snow Play Day.', 'Snow Play Day'],
    ['We would like to invite you to our spring concert on 4 May.', 'Spring concert'],
    ['Year 2 walk to the park for a bug hunt on 9 June.', 'Bug hunt'],
    ['On 9 February we will be making pancakes.', 'Making pancakes'],
    ['The school will be closed on Monday 3 May for the bank holiday.', 'School closed: bank holiday'],
    ['Ticket orders close on 27 August.', 'Ticket orders close'],
    ['Pantomime trip (Years 3-4), 9.15am, bring a packed lunch', 'Pantomime trip'],
  ]) {
    it(`names "${text}"`, () => assert.equal(titleOfSentence(parse(text)).text, expected));
  }
});

describe('standingOf', () => {
  const daysOf = (text) => {
    const { dates, former } = standingOf(parse(text));
    return [former?.points[0].day, ...dates.map(({ points }) => points[0].day)];
  };

  it('tells the old date of a moved event from the new', () => {
    assert.deepEqual(daysOf('The fair has been moved from 12 October to 19 October.'), [12, 19]);
    assert.deepEqual(daysOf('The play will now be held on March 2 instead of February 23.'), [23, 2]);
    assert.deepEqual(
      daysOf('Photos, originally booked for 14 October, will be taken on 4 November.'),
      [14, 4],
    );
  });

  it('sets a rain date aside', () =>
    assert.deepEqual(daysOf('Sports Day is on 3 May (rain date 10 May).'), [undefined, 3]));

  it('does not take a condition for a cancellation', () => {
    assert.equal(standingOf(parse('The disco on 3 May is cancelled.')).isCancelled, true);
    assert.equal(standingOf(parse('The walk on 3 May may be cancelled.')).isCancelled, false);
  });
});

describe('readLabel', () => {
  it('knows what a label introduces', () => {
    assert.deepEqual(readLabel('Dress code: tracksuit', false), {
      label: 'Dress code',
      value: 'tracksuit',
      introduces: 'bring',
    });
    assert.equal(readLabel('Leave at home', true).introduces, 'leave');
    assert.equal(readLabel('Book fair: 5 May', false), undefined);
  });
});
