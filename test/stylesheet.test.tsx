import { warnings } from '../.expo/native-stylesheet.json';

test('every class in use compiles for phones', () => {
  expect(warnings).toEqual({});
});
