import {suggestDomainLabel} from './domainText';

test.each([
  ['Harbor & Pine', 'harborpine'],
  ['Café 24', 'cafe24'],
  ['a'.repeat(80), 'a'.repeat(63)],
  ['茶屋', ''],
])('suggestDomainLabel(%j) is %j', (businessName, expected) => {
  expect(suggestDomainLabel(businessName)).toBe(expected);
});
