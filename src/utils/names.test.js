import {getFirstName} from './names';

test.each([
  ['Maya Lind', 'Maya'],
  ['Lind, Maya', 'Maya'],
  ['Dr. Maya Lind', 'Maya'],
  ['Maya Lind, PhD', 'Maya'],
  ['maya@lind.example', ''],
  [undefined, ''],
])('getFirstName(%j) is %j', (displayName, expected) => {
  expect(getFirstName(displayName)).toBe(expected);
});
