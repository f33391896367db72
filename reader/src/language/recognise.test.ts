import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isEnglish, mend, recognise, recogniseWhen, recogniseWho, textAt } from './index.ts';

const timesIn = (text) => recognise(text).times.map(({ time }) => time);
const bandsIn = (text) =>
  recognise(text).audiences.flatMap(({ bands }) => bands.map((band) => band.replace('grade-', '')));
const describeDates = ({ dates }) =>
  dates
    .map(
      ({ form, points }) =>
        `${form} ${points.map(({ day, month }) => `${day ?? '?'}/${month ?? '?'}`).join(' ')}`,
    )
    .join('; ');

describe('dates', () => {
  for (const [text, expected] of [
    ['the 5th of March 2027', 'days 5/3'],
    ['Mar. 5', 'days 5/3'],
    ['2026. 10. 6.', 'days 6/10'],
    ['10.22 (Thu)', 'days 22/10'],
    ['Tuesday 9th and Thursday 11th March', 'days 9/3 11/3'],
    ['30 – 2 April', 'range 30/3 2/4'],
    ['25th-29th October', 'range 25/10 29/10'],
    ['between 3 and 7 May', 'range 3/5 7/5'],
    ['starts on 29 March and ends on 2 April', 'range 29/3 2/4'],
    ['March 5 - 6pm', 'days 5/3'],
    ['October 5, 20 children', 'days 5/10'],
    ['Room 12 March 4', 'days 4/3'],
    ['No class 10/29', 'days 29/10'],
    ['5 – 7 Apr (Mon – Wed)', 'range 5/4 7/4; range ?/? ?/?'],
    ['We close on Christmas Eve at noon', 'days 24/12'],
    ['closed on Christmas Eve, 24 December', 'days 24/12'],
    ['220ct', 'days 22/10'],
    ['week commencing 17 May', 'week 17/5'],
    ['the 100th day, 3rd place, $3.10, open 24/7, a sun hat', ''],
  ]) {
    it(`reads "${text}"`, () => assert.equal(describeDates(recognise(text)), expected));
  }

  it('takes bare numbers for days only in a date cell', () => {
    assert.equal(describeDates(recognise('24–26')), '');
    assert.equal(describeDates(recogniseWhen('24–26')), 'range 24/? 26/?');
  });

  it('says where each mention stands and what is left', () => {
    const { text, dates, rest } = recognise('Disco, Friday 5 March at 6pm');
    assert.equal(textAt(text, dates[0]), 'Friday 5 March');
    assert.equal(rest, 'Disco, at');
  });
});

describe('times', () => {
  for (const [text, ...expected] of [
    ['Pickup at 1:30; 3:15-4:15; @ 930; 1.30-3pm', '13:30', '15:15', '09:30', '13:30'],
    ['11-1pm, 9 am–noon, 12 noon', '11:00', '09:00', '12:00'],
    ["half past nine or ten o'clock", '09:30', '10:00'],
    ['7:30 in the evening', '19:30'],
    ['Breakfast club opens at 6.45', '06:45'],
    ['£2.50 each, 96.1%, around 2,000 won, 20p'],
  ]) {
    it(`reads "${text}"`, () => assert.deepEqual(timesIn(text), expected));
  }

  it('offers the other half of the day when nothing settles it', () => {
    assert.equal(recognise('Come at 7:00').times[0].otherwise, '07:00');
  });
});

describe('audiences', () => {
  for (const [text, ...expected] of [
    ['K-2', 'kindergarten', '1', '2'],
    ['Years 3-4', '3', '4'],
    ['Reception and KS1', 'kindergarten', '1', '2'],
    ['P1–P3', '1', '2', '3'],
    ['first and second graders', '1', '2'],
    ['3rd & 4th Class', '3', '4'],
    ['Nursery (under 2s)', 'infant'],
    ['3/4B', '3', '4'],
    ['Classes III to V', '3', '4', '5'],
    ['Toddlers (2-3)', 'infant'],
    ['18 to 30 months', 'infant'],
    ['Year 3, 9 November', '3'],
    ['hand it in at reception, after 23 years'],
  ]) {
    it(`reads "${text}"`, () => assert.deepEqual(bandsIn(text), expected));
  }

  it('reads a bare number by its column', () => {
    assert.deepEqual(recogniseWho('4', 'Year'), ['grade-4']);
    assert.deepEqual(recogniseWho('4', 'Age'), ['kindergarten']);
    assert.deepEqual(recogniseWho('All'), []);
    assert.equal(recogniseWho('Mrs Lee'), null);
  });
});

describe('mend', () => {
  it('repairs OCR slips in dates and times', () => {
    assert.equal(mend('Tues13th ctober at 1O:3Oam'), 'Tues 13th October at 10:30am');
    assert.equal(mend('2ist May, l st June, March ll and I/i2'), '21st May, 1st June, March 11 and 1/12');
  });

  it('restores the dash between two times', () => {
    assert.equal(mend('Zth May, 3.305.00pm or 1.45.3.15pm'), '7th May, 3.30-5.00pm or 1.45-3.15pm');
  });

  it('closes up a broken name, and restores a comma', () => {
    assert.equal(mend('Friday. Apri l 9'), 'Friday, April 9');
  });

  it('restores a comma before a small word, unless the word before is shortened', () => {
    assert.equal(
      mend('Year l need togs. a towel on Mon. and Wed.'),
      'Year 1 need togs, a towel on Mon. and Wed.',
    );
  });

  it('leaves other words alone', () => {
    assert.equal(mend('Match 5 is a 2l bottle on Mondays'), 'Match 5 is a 2l bottle on Mondays');
  });
});

describe('isEnglish', () => {
  const spanish =
    'Queridas familias, la excursión de los niños es el viernes y deben traer una botella de agua para el camino.';

  it('tells another language from English', () => assert.equal(isEnglish(spanish), false));

  for (const [language, text] of Object.entries({
    French:
      'Chers parents, la sortie au musée aura lieu le vendredi. Merci de prévoir un pique-nique et des chaussures confortables pour votre enfant.',
    Dutch:
      'Beste ouders, op vrijdag gaan we met de hele school naar het bos. Geef uw kind een regenjas en iets te drinken mee.',
    Polish:
      'Szanowni rodzice, w piątek odbędzie się wycieczka do muzeum. Prosimy o spakowanie drugiego śniadania oraz kurtki dla dziecka.',
    'Vietnamese that lost its marks':
      'Kinh gui quy phu huynh, nha truong se to chuc chuyen di tham quan cho cac em hoc sinh vao thu sau. Xin mang theo mu.',
  })) {
    it(`tells ${language} from English`, () => assert.equal(isEnglish(text), false));
  }

  it('accepts a calendar, which has no sentences', () => {
    assert.equal(
      isEnglish(
        'October Monday Tuesday Wednesday Kapa haka Mufti day Swimming Assembly Photos Library Disco Matariki',
      ),
      true,
    );
  });

  it('accepts a page in both', () => {
    assert.equal(
      isEnglish(`${spanish} Dear parents, the trip is on Friday and your child will need water.`),
      true,
    );
  });
});
