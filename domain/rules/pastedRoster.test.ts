import fc from 'fast-check';
import { LIMITS } from '../limits';
import { daysAfter, formatDay } from './calendar';
import { readPastedRoster } from './pastedRoster';

// Every name here is made up.
const TODAY = '2027-03-01';
const IVY = { name: 'Ivy Tso', dob: '2017-05-06' };
const read = (text) => readPastedRoster(text, TODAY);

test.each([
  'Ivy Tso\t5/6/2017',
  '1. Ivy Tso 5/6/17',
  '• #7 Ivy Tso – born May 6th, 2017 (guard)',
  '2017-05-06 Ivy Tso',
  'Tso, Ivy, 6-May-2017',
  'Ivy\tTso\t5/6/2017\tF\t12',
  'Ivy Tso ivy@example.com (602) 555-0100 5/6/17 mom Rae',
  '\u200eIvy\u00a0 Tso ５／６／２０１７',
  '```\nIvy Tso 5/6/17\nivy tso 05/06/2017\n```',
  'Owls 10U\nCoach Rae Tso\nIvy Tso 5/6/17\nTotal: 1',
  'Coaches:\nRae Tso\nPlayers:\nIvy Tso 5/6/17',
  'Owls;;\n;;\nPLAYER;No.;D.O.B.\n"Tso, Ivy";7;6-May-2017',
  '\ufeffFirst Name,Last Name,Birthdate,Is Coach\r\nRae,Tso,01/02/1985,Yes\r\nIvy,Tso,05/06/2017,No',
  'guardian_1_first_name,athlete_1_first_name,athlete_1_last_name,athlete_1_dob\nRae,Ivy,Tso,2017-05-06',
  'Registered,Name,Player Name,Parent DOB,DOB (MM/DD/YYYY)\n1/5/2027,Rae Tso,Ivy Tso,1/2/1985,May 6, 2017',
  'Name,Birth Month,Birth Day,Birth Year\nIvy Tso,5,6,2017',
  'Name: Ivy Tso\nDOB: 5/6/17',
  'Ivy Tso\nBirthday May 6, 2017',
  'Roster as of 2/20/2027\nIvy Tso 5/6/17',
  'Exported\t2021-01-27\nIvy Tso\t5/6/17',
  'Player\tLast\tDOB\nIvy\tTso\t5/6/17',
  'Player\tLast\tDOB\nIvy Tso\tTso\t5/6/17',
  "Name,Role,DOB\nIvy Tso,Player (coach's daughter),5/6/17",
])('%j is one player', (text) => {
  expect(read(text)).toEqual({ players: [IVY], problems: [] });
});

test.each([
  ['Ivy May 5/6/17', 'Ivy May', '2017-05-06'],
  ['Mason League 5/6/2017', 'Mason League', '2017-05-06'],
  ['Coach:\nRae Tso\nIvy Tso', 'Ivy Tso', null],
  ['12 June Parent', 'June Parent', null],
  ['Parent, June', 'June Parent', null],
  ['Ivy Tso (mom Rae)', 'Ivy Tso', null],
  ['Ivy Tso, mom 602-555-0100', 'Ivy Tso', null],
  ['Tso, Bo, Jr. 3/1/27', 'Bo Tso Jr.', '2027-03-01'],
  ["D’Andre O'Shea-Muñoz 3/2/27", "D’Andre O'Shea-Muñoz", '1927-03-02'],
  ['Name,DOB,Signed up\nIvy Tso,TBD,1/5/2027', 'Ivy Tso', null],
])('%j is %s, born %s', (text, name, dob) => {
  expect(read(text)).toEqual({ players: [{ name, dob }], problems: [] });
});

test.each([
  ['Ivy Tso 2017', '"2017" is not a whole date'],
  ['Ivy Tso May 6', '"May 6" is not a whole date'],
  ['Ivy Tso\t7\t4\t10', 'not a whole date'],
  ['Name\tDOB\nIvy Tso\t42861', '"42861" is not a whole date'],
  ['Ivy Tso 2/30/2017', '"2/30/2017" is not a real date'],
  ['Ivy Tso 5/6/2107', 'future'],
  ['Ivy Tso 5/6/17 1/5/27', 'more than one date'],
  ['Rae Tso\tIvy Tso\t5/6/17', 'more than one name'],
  ['Ivy and Bo Tso 5/6/17', 'more than one name'],
  ['Ivy Tso 5/6/17, Bo Lund', 'more than one name'],
  ['Coaches:\nRae Tso', 'under coaches'],
  ['Rae Tso (mom) 602-555-0100', 'may be a parent'],
  ['Rae Tso - Dad', 'may be a parent'],
  ['June\tParent', 'may be a parent'],
  ['Rae Tso\tGuardian\trae@example.com', 'may be a parent'],
  ['Rae Tso (Ivy’s mom)', 'may be a parent'],
  ['Mum Tso 5/6/17', "a child's date"],
  ['Name\tDOB\tCoach\nIvy Tso\t5/6/17\t1', "a child's date"],
  ['5/6/17', "no player's name"],
  ['First,Last,DOB\n,Tso,5/6/17', 'no first name'],
  ['Name,Date\nIvy Tso,5/6/17', '"5/6/17" is not under'],
  ['Name,DOB,Name\nIvy Tso,5/6/17,Rae Tso', 'Two columns'],
  ['Name,DOB (DD/MM/YYYY)\nIvy Tso,06/05/2017', 'day first'],
  ['a'.repeat(LIMITS.name + 1), 'over 100 characters'],
  ['é'.repeat(LIMITS.pastedListBytes / 2 + 1), '200 KB'],
])('unclear line %# is a problem, not a guess', (text, words) => {
  const line = text.split('\n').length;
  expect(read(text)).toEqual({ players: [], problems: [{ line, message: expect.stringContaining(words) }] });
});

test('one day-first date puts every all-number date in doubt', () => {
  const { players, problems } = read('Bo Lund 04/03/2017\n\nAri Voss 23/11/2016\nIvy Tso 6 May 2017');
  expect(players).toEqual([IVY]);
  expect(problems.map(({ line }) => line)).toEqual([1, 3]);
});

test.each([
  ['Desert Owls\n\nIvy Tso 5/6/17\nBo Lund 5/7/17', 'Ivy Tso'],
  ['Desert Owls,\n,\nIvy Tso,5/6/17\nBo Lund,5/7/17', 'Ivy Tso'],
  ['Desert Owls\n1. Ivy Tso 5/6/17\n2. Bo Lund', 'Ivy Tso'],
  ['Desert Owls:\nIvy Tso 5/6/17', 'Ivy Tso'],
  ['Ari Voss\nIvy Tso 5/6/17\nBo Lund 5/7/17', 'Ari Voss'],
  ['Ari Voss\n\nIvy Tso 5/6/17\n\nBo Lund 5/7/17', 'Ari Voss'],
  ['1. Ari Voss\n\n2. Ivy Tso 5/6/17\n3. Bo Lund 5/7/17', 'Ari Voss'],
  ['Ari Voss:\nIvy Tso: 5/6/17', 'Ari Voss'],
])('the first player of %j is %s', (text, name) => {
  expect(read(text)).toMatchObject({ problems: [] });
  expect(read(text).players[0].name).toBe(name);
});

test.each([
  ['Ivy Tso 4th grade\nBo Lund\nAri Voss', [1]],
  ['DOB: 5/6/17\nIvy Tso\nDOB: 5/7/17\nBo Lund', [1, 3]],
  ['Name\tDOB\nIvy Tso\t04 03 17\nBo Lund\t23 11 16', [2, 3]],
])('%j gives no date, and a message on lines %j', (text, lines) => {
  const { players, problems } = read(text);
  expect(players.filter(({ dob }) => dob)).toEqual([]);
  expect(problems.map(({ line }) => line)).toEqual(lines);
});

test('line numbers count the breaks inside a cell', () => {
  const { players, problems } = read('Name,Notes,DOB\nIvy Tso,"nuts\neggs",5/6/17\nBo Lund,,2016');
  expect(players).toEqual([IVY]);
  expect(problems.map(({ line }) => line)).toEqual([4]);
});

test('twins on one family row are two players', () => {
  const { players } = read('Child 1 Name,Child 1 DOB,Child 2 Name,Child 2 DOB\nIvy Tso,5/6/17,Bo Tso,5/6/17');
  expect(players).toEqual([IVY, { ...IVY, name: 'Bo Tso' }]);
});

test('a roster reads back from any style', () => {
  const child = fc.record({
    first: fc.constantFrom('Ivy', 'April', 'Zoë', "D'Andre", 'Mary Jo', '明'),
    last: fc.constantFrom('Tso', 'May', 'O’Shea-Muñoz', 'De La Rosa', 'Lund'),
    dob: fc.nat(4000).map((days) => daysAfter('2010-01-01', days)),
  });
  const dateStyle = fc.constantFrom(
    (dob) => dob,
    (dob) => formatDay(dob),
    (dob) => `${dob.slice(5, 7)}/${dob.slice(8)}/${dob.slice(2, 4)}`,
    (dob) => `${formatDay(dob, 'date')}-${formatDay(dob, 'month')}-${dob.slice(0, 4)}`,
  );
  const layout = fc.constantFrom(
    ['', (first, last, date) => `${first} ${last}\t${date}`],
    ['', (first, last, date) => `3. ${first} ${last} ${date}`],
    ['', (first, last, date) => `- ${date} - ${first} ${last} #12`],
    ['Owls roster', (first, last, date) => `${last}, ${first}, ${date}`],
    ['Parent;LAST NAME;first_name;Birthday', (first, last, date) => `Rae Tso;${last};${first};${date}`],
    ['DOB,Email,Player', (first, last, date) => `"${date}",rae@example.com,"${last}, ${first}"`],
  );
  const roster = fc.uniqueArray(child, { selector: ({ dob }) => dob });
  fc.assert(
    fc.property(
      roster,
      dateStyle,
      layout,
      fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
      (children, date, [top, row], end) => {
        const text = [top, ...children.map(({ first, last, dob }) => row(first, last, date(dob)))].join(end);
        const players = children.map(({ first, last, dob }) => ({ name: `${first} ${last}`, dob }));
        expect(read(text)).toEqual({ players, problems: [] });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('any text gives clean names and never throws', () => {
  const scrap = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      'Name',
      'DOB',
      'Ivy',
      'May',
      '5/6/17',
      '7',
      '"',
      ',',
      '\t',
      '\n',
      ' ',
      '(',
      'rae@example.com',
      '602-555-0100',
    ),
  );
  fc.assert(
    fc.property(fc.array(scrap, { maxLength: 30, size: 'max' }), (scraps) => {
      for (const { name } of read(scraps.join('')).players) {
        expect(name).toMatch(/\p{L}/u);
        expect(name).not.toMatch(/@|555|^\s|\s$/);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
