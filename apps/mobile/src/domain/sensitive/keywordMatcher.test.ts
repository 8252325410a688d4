import { normalizeSearchText } from '../searchText';
import { createKeywordMatcher } from './keywordMatcher';

const findKeywordGroups = createKeywordMatcher({
  title: ['driving licence', 'führerschein', 'passport', 'ID card', '免許証', '여권'],
  sex: ['sex'],
});

function listGroups(text: string) {
  return [...findKeywordGroups(normalizeSearchText(text))];
}

test.each([
  ['lost spaces', 'UKDRIVINGLICENCE'],
  ['extra spaces', 'P A S S P O R T'],
  ['a line break', 'DRIVING\nLICENCE'],
  ['a lost accent', 'FUHRERSCHEIN'],
  ['a digit for a letter', 'PASSP0RT'],
  ['a wrong first letter', 'ORIVING LICENCE'],
  ['a missing first letter', 'RIVING LICENCE'],
  ['a missing inner letter', 'DRIVING LICNCE'],
  ['an extra letter', 'DRIIVING LICENCE'],
  ['two short words', 'Student ID card'],
  ['full stops', 'I.D. card'],
  ['adjacent Han characters', '運転免許証番号'],
  ['adjacent Hangul', '여권번호'],
])('a keyword with %s matches', (_, text) => {
  expect(listGroups(text)).toEqual(['title']);
});

test('a keyword with two wrong letters does not match', () => {
  expect(listGroups('DRIVING LUCENZE')).toEqual([]);
});

test('a short keyword does not match inside a word', () => {
  expect(listGroups('Essex')).toEqual([]);
});

test('a short keyword matches between digits and punctuation', () => {
  expect(listGroups('15SEX:F')).toEqual(['sex']);
});
