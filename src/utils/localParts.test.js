import {getPersonalLocalParts} from './localParts';

test.each([
  ['Maya', ['maya']],
  ['Zoë Anne Lind', ['zoe', 'zoe.lind']],
  ['Dr. Maya Lind', ['maya', 'maya.lind']],
  ['李明', []],
])('getPersonalLocalParts(%j) is %j', (displayName, expected) => {
  expect(getPersonalLocalParts(displayName)).toEqual(expected);
});
