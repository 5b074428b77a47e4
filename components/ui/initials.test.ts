import { initials } from './initials';

test.each([
  ['Leo Park', 'LP'],
  ['  ana  de la cruz ', 'AC'],
  ['Cher', 'C'],
  ['E\u0301mile “Junior”', 'E\u0301J'],
  ['𠮷田 太郎', '𠮷太'],
  ['🏀 Kai Begay', 'KB'],
  ['Heat 10U', 'H'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(initials(name)).toBe(expected);
});
