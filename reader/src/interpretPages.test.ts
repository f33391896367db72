import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { datesOf, read, summaryOf } from './test/readings.ts';

const doubtOf = (text, locale) => read(text, locale).sections[0].doubts[0];

describe('dates, read on Monday 5 October 2026', () => {
  const week = '2026-10-12..2026-10-16';
  for (const [text, locale, ...expected] of [
    ['Rehearsals: October 13, 20 and 27', 'en-US', '2026-10-13', '2026-10-20', '2026-10-27'],
    ['Photos 13 and 14 October', 'en-GB', '2026-10-13', '2026-10-14'],
    ['Book fair Mon 12th - Fri 16th October', 'en-GB', week],
    ['Book fair 10/12(Mon) ~ 10/16(Fri)', 'en-US', week],
    ['Book fair w/c 12th October', 'en-GB', week],
    ['Book fair from 10-19 to 10-23', 'en-US', '2026-10-19..2026-10-23'],
    ['Disco Tues13th ctober', 'en-GB', '2026-10-13'],
    ['Museum trip Year 3 November 9', 'en-GB', '2026-11-09'],
    ['## October\nDisco, Friday 30th', 'en-GB', '2026-10-30'],
    ['Disco Wed 4/11', 'en-US', '2026-11-04'],
    ['Disco 3/11\nFair 25/11', 'en-US', '2026-11-03', '2026-11-25'],
    ['Photos were taken on October 2', 'en-US'],
    ['Back on January 5', 'en-US', '2027-01-05'],
    [
      'Judo is every Thursday from 8 October to 22 October.',
      'en-GB',
      '2026-10-08',
      '2026-10-15',
      '2026-10-22',
    ],
    ['Book fair: March 8-12, 2028', 'en-US', '2028-03-08..2028-03-12'],
    ['Photos: March 8 and 9, 2028', 'en-US', '2028-03-08', '2028-03-09'],
    ['The fair will not be on 12 October but on 19 October.', 'en-GB', '2026-10-19'],
    ['Week of October 12\n- Spelling test Friday!\n- Happy Monday!', 'en-US', '2026-10-16'],
    ['Thanksgiving break: November 25-27', 'en-US', '2026-11-25..2026-11-27'],
    ['Class photo Monday 12.10.', 'en-US', '2026-10-12'],
    ['Conference\nDay: Wednesday\nDate: October 21', 'en-US', '2026-10-21'],
    ['Lessons run daily for two weeks from 12 October to 23 October.', 'en-GB', '2026-10-12..2026-10-23'],
    ['Winter break 21 December - 4 January', 'en-GB', '2026-12-21..2027-01-04'],
  ]) {
    it(`reads "${text}"`, () => assert.deepEqual(datesOf(text, locale), expected));
  }

  it("counts a relative date from the notice's own", () => {
    assert.deepEqual(datesOf('1 October 2026\nDear Parents,\nOur bake sale is next Tuesday.'), [
      '2026-10-06',
    ]);
  });

  it('keeps the date of a poster that is scanned on the day', () => {
    assert.deepEqual(summaryOf('# Autumn Disco\n## 5 October 2026\n### 6pm'), [
      '2026-10-05 | 18:00 | Autumn Disco',
    ]);
  });
});

describe('doubts', () => {
  it('offers both days when the weekday disagrees', () => {
    assert.deepEqual(doubtOf('The disco is on Friday 15 October.').fixes, [
      { label: 'Thu 15', date: '2026-10-15' },
      { label: 'Fri 16', date: '2026-10-16' },
    ]);
  });

  for (const [text, kind] of [
    ['The disco is on 11/12.', 'ambiguous-date'],
    ['The disco is tomorrow.', 'ambiguous-date'],
    ['The disco is on 20 November (to be confirmed).', 'unconfirmed'],
    ['The class assembly is postponed.', 'no-date'],
    ['The disco is on 31 November.', 'no-date'],
    ['The disco is on ~18 November.', 'unclear-print'],
  ]) {
    it(`flags "${text}"`, () => assert.equal(doubtOf(text).kind, kind));
  }

  it('flags a date of which only the weekday could be read', () => {
    assert.equal(
      doubtOf('1 October 2026\nDear all,\nThe disco will be on Friday, Nxvxmber 20.').kind,
      'unclear-print',
    );
  });

  it('trusts faint digits that a weekday bears out', () => {
    assert.equal(doubtOf('The disco is on Wednesday ~18 November.'), undefined);
  });

  it('never states a sum that is hard to read', () => {
    assert.deepEqual(read('Please send ~85p by 20 October.').sections[0].items, ['payment']);
  });

  it('keeps a condition in the details, unflagged', () => {
    const [{ details, doubts }] = read('Our nature walk is on 20 October, weather permitting.').sections;
    assert.match(details, /weather permitting/);
    assert.deepEqual(doubts, []);
  });
});

describe('prose', () => {
  it('keeps a bracket with the date before it', () => {
    assert.deepEqual(summaryOf('Screenings will be October 12 (K-1) and October 13 (grade 2).'), [
      '2026-10-12 | Screenings | kindergarten | grade-1',
      '2026-10-13 | Screenings | grade-2',
    ]);
  });

  it('keeps a name that opens with a verb', () => {
    const text = 'Stay and Play runs on 8 October.\nMeet the Teacher evening is on 9 October.';
    assert.deepEqual(summaryOf(text), [
      '2026-10-08 | Stay and Play',
      '2026-10-09 | Meet the Teacher evening',
    ]);
  });

  it('gathers an event from several paragraphs, and gives its deadline an entry', () => {
    const letter = `2 October 2026
      Dear Year 4 Parents,
      Our castle trip is on Thursday 22 October. Thank you for coming to our assembly on 25 September.
      The coach leaves at 8.40am and we will be back by 3.15pm.
      Your child will need a packed lunch and a raincoat. Please do not send sweets.
      Please return the consent form by 14 October.`;
    assert.deepEqual(summaryOf(letter), [
      '2026-10-14 | Consent form due | consent form | grade-4',
      '2026-10-22 | 08:40 | Castle trip | packed lunch | raincoat | grade-4',
    ]);
    assert.deepEqual(
      read(letter).unusedLines.map(({ date }) => date),
      ['2026-09-25'],
    );
  });

  it('takes an audience from the heading above', () => {
    const news =
      '# Class News\n## Kindergarten\nMovement Day is on 14 October.\n## Grade 2\nThe Science Show is on 15 October.';
    assert.deepEqual(summaryOf(news), [
      '2026-10-14 | Movement Day | kindergarten',
      '2026-10-15 | Science Show | grade-2',
    ]);
  });

  it('reads label lines and the lists under them', () => {
    const letter =
      '# Autumn Picnic\nDate: 20 October, 9:30\nWhat to bring:\n- Lunch box\n- A mat\nLeave at home:\n- Toys';
    assert.deepEqual(summaryOf(letter), ['2026-10-20 | 09:30 | Autumn Picnic | lunch box | mat']);
  });

  it('pairs the dates of a diary with the lines below them', () => {
    const diary =
      '## Dates for your diary\n### 14 October\nClass photos\n### 21 October\nHarvest lunch, 12 noon';
    assert.deepEqual(summaryOf(diary), ['2026-10-14 | Class photos', '2026-10-21 | 12:00 | Harvest lunch']);
  });

  it('makes an entry for each class that has its own time', () => {
    assert.deepEqual(summaryOf('# Autumn Disco\n## 22 October\nYear 1: 4.30pm\nYear 2: 6pm'), [
      '2026-10-22 | 16:30 | Autumn Disco | grade-1',
      '2026-10-22 | 18:00 | Autumn Disco | grade-2',
    ]);
  });

  it('says where an event moved from, and that one is cancelled', () => {
    const [cancelled, moved] = read(
      'The fair has been moved from 12 October to 19 October.\nThe disco on 15 October is cancelled.',
    ).sections;
    assert.deepEqual([moved.date, moved.movedFrom, moved.cancelled], ['2026-10-19', '2026-10-12', false]);
    assert.deepEqual([cancelled.title, cancelled.cancelled], ['Disco', true]);
  });

  it('knows that things are wanted on each day of a range', () => {
    assert.equal(
      read('Swim week runs from 12 to 16 October. Bring a towel every day.').sections[0].daily,
      true,
    );
  });

  it('keeps a request that has no date at all', () => {
    assert.deepEqual(summaryOf('# Clay Workshop\nPlease bring an apron.'), ['Clay Workshop | apron']);
  });
});

describe('an event that is named before its date', () => {
  const titlesOf = (text) => read(text).sections.map(({ title }) => title);

  for (const [text, ...expected] of [
    ['We are off to the aquarium! The coach leaves on 20 October at 9am.', 'Trip to aquarium'],
    ['We are planning a Pirate Day.\nIt will take place on 20 October.', 'Pirate Day'],
    ['Thank you for your patience. Our Autumn Fair is almost here. It is on 20 October.', 'Autumn Fair'],
    ['## Yearbooks\nThe last day to order is 20 October.', 'Yearbooks: last day to order'],
    ['## Ski Day\nWe will be heading to the slopes on 20 October.', 'Ski Day'],
    ['Nativity. It is on 8 December at 2pm and on 9 December at 9am.', 'Nativity', 'Nativity'],
    ['## Choir\nPlease return the slip by 20 October.', 'Choir: slip due'],
  ]) {
    it(`is named in "${text}"`, () => assert.deepEqual(titlesOf(text), expected));
  }

  it('names a letter that has no title', () => {
    assert.equal(
      read('# Elm Primary School\nDear Parents,\nOur bake sale is on 20 October.').title,
      'Bake sale',
    );
  });
});

describe('a day that is counted from another', () => {
  for (const [text, ...expected] of [
    [
      'The disco is on Thursday 22 October. Tickets must be paid for by the Monday before.',
      '2026-10-19',
      '2026-10-22',
    ],
    [
      'Book Week runs 19-23 October. On Tuesday we have an author visit.',
      '2026-10-19..2026-10-23',
      '2026-10-20',
    ],
    [
      'Year 6 leave for camp on Monday 19 October and are back on Friday 23 October.',
      '2026-10-19..2026-10-23',
    ],
    ['Tennis lessons start on 8 October and run for three weeks.', '2026-10-08', '2026-10-15', '2026-10-22'],
    ['The quiz has been bumped from 13 October to 20 October.', '2026-10-20'],
    [
      'We have decided not to hold Sports Day on 9 October.\nIt will instead take place on 20 October.',
      '2026-10-20',
    ],
    [
      'From: office@example.org\nDate: Thu, 1 Oct 2026 at 14:12\nDear all,\nOur bake sale is next Tuesday.',
      '2026-10-06',
    ],
  ]) {
    it(`is placed in "${text}"`, () => assert.deepEqual(datesOf(text), expected));
  }
});

describe('a weekly habit with no end', () => {
  const { sections, unusedLines } = read(
    'The fair is on 20 October.\nPE is every Tuesday. Children should wear trainers.',
  );

  it('is listed with its next day', () => {
    assert.deepEqual(
      unusedLines.map(({ date, text }) => [date, text]),
      [['2026-10-06', 'PE is every Tuesday.']],
    );
  });

  it('adds nothing to the events beside it', () =>
    assert.deepEqual(
      sections.map(({ items }) => items),
      [[]],
    ));
});

describe('confidence', () => {
  const confidenceOf = (date) =>
    read(`1 October 2026\nDear all,\nThe Autumn Disco is ${date}.`).sections[0].confidence;

  it('falls with each step that was inferred', () => {
    const steps = ['on Tuesday 20 October', 'on 20 October', 'on the 20th', 'next Tuesday'].map(confidenceOf);
    assert.deepEqual(
      steps,
      [...new Set(steps)].sort((a, b) => b - a),
    );
    assert.ok(steps.at(-1) >= 0.7);
  });

  it('offers the range or either day when the dash is lost', () => {
    assert.deepEqual(
      doubtOf('Book fair 12 16 October').fixes.map(({ date, endDate }) => [date, endDate]),
      [
        ['2026-10-12', '2026-10-16'],
        ['2026-10-12', null],
        ['2026-10-16', null],
      ],
    );
  });

  it('takes morning or evening from the rest of the paragraph', () => {
    assert.deepEqual(summaryOf('Our Star Breakfast is on 20 October. We meet on the field at 6.30.'), [
      '2026-10-20 | 06:30 | Star Breakfast',
    ]);
  });
});

describe('a table and the prose around it', () => {
  const notice = `# Autumn dates
    |Date|Event|Time|Notes|
    |14 October|Sports Day|9.30am||
    |20 October|Choir concert|6pm|Ticket money due 16 October|
    Sports Day is on 14 October on the top field. Please bring a sun hat.
    For the choir concert, singers must wear a white shirt.`;

  it('make one entry of an event that both name', () => {
    assert.deepEqual(summaryOf(notice), [
      '2026-10-14 | 09:30 | Sports Day | sun hat',
      '2026-10-16 | Ticket money due | ticket money',
      '2026-10-20 | 18:00 | Choir concert | white shirt',
    ]);
  });

  it('give the same ids each time, and the place of each row', () => {
    const { sections } = read(notice);
    assert.deepEqual(sections, read(notice).sections);
    assert.ok(sections[0].source.region.bottom < sections[2].source.region.top);
  });
});

it('names a page that is not in English', () => {
  const { pages, sections } = read(
    'Liebe Eltern, der Ausflug ist am 20.10.2026 und wir fahren mit dem Bus in den Zoo. Die Kinder brauchen für den Tag eine Jacke.',
  );
  assert.deepEqual([pages[0].problem, sections], ['not-english', []]);
});

it('reads the English half of a notice in two languages, once', () => {
  const text = `The picnic is on October 20 at 11:00. Please bring a hat.
    El almuerzo al aire libre será el martes 10/20 a las 11:00 en el parque. Por favor traigan un sombrero.`;
  assert.deepEqual(summaryOf(text, 'en-US'), ['2026-10-20 | 11:00 | Picnic | hat']);
});
