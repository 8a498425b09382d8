import { fitText } from './fitText';

test('short words keep the largest font size', () => {
  expect(fitText('Linear Algebra', 59, 10, 12)).toEqual({ text: 'Linear Algebra', fontSize: 12, isShortened: false });
});

test('a slightly long word is drawn smaller and whole', () => {
  expect(fitText('Economics', 59, 10, 12)).toEqual({ text: 'Economics', fontSize: 10.5, isShortened: false });
});

test('only a word that is too long at the smallest size ends in an ellipsis', () => {
  expect(fitText('Thermodynamics II', 59, 10, 12).text).toBe('Thermod… II');
});

test('Japanese text is never shortened, because it breaks between characters', () => {
  expect(fitText('国際比較文化論', 30, 10, 12)).toEqual({ text: '国際比較文化論', fontSize: 12, isShortened: false });
});
