import fc from 'fast-check';
import { mayBeSamePerson, readInviteCode } from './invitation';

describe('readInviteCode', () => {
  test.each([
    ['https://gym.example/app/invite/K7PD-3MXQ', 'K7PD-3MXQ'],
    ['Sign for Eli: https://gym.example/app/invite/K7PD-3MXQ.\nThanks!', 'K7PD-3MXQ'],
    ['<https://gym.example/app/invite/k7pd-3mxq/?from=chat>', 'k7pd-3mxq'],
    ['tipoff://invite/K7PD3MXQ', 'K7PD3MXQ'],
    ['\u200e k7pd 3mxq\n', 'k7pd3mxq'],
    ['K7PD–3MXQ', 'K7PD-3MXQ'],
    ['https://gym.example/app/', null],
    ['https://gym.example/app/invite/', null],
    ['  ', null],
  ])('%j gives %j', (text, code) => {
    expect(readInviteCode(text)).toBe(code);
  });

  test('finds the link in any message', () => {
    const words = fc.string().filter((text) => !/invite/i.test(text));
    fc.assert(
      fc.property(words, fc.stringMatching(/^[A-Z\d]{4,20}$/), words, (before, code, after) => {
        expect(readInviteCode(`${before} https://gym.example/app/invite/${code} ${after}`)).toBe(code);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['J’Marcus O’Neal-Peña', "j'marcus oneal pena", true],
  ['Eli', 'Eli Ruiz', true],
  ['Eli James Ruiz', 'Eli Ruiz', true],
  ['Eli Ruiz', 'Ana Ruiz', false],
  ['Eli Ruiz', 'Eli Park', false],
  ['Ruiz', 'Eli Ruiz', false],
])('%s and %s may be one person: %s', (first, second, expected) => {
  expect(mayBeSamePerson(first, second)).toBe(expected);
  expect(mayBeSamePerson(second, first)).toBe(expected);
});
