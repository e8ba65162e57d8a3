import { getPhotoHeaders } from './photoHeaders';
import { PASTA_RECIPE, PERSONAL_RECIPE } from './testing';

test('sends the token for a personal photo', () => {
  expect(getPhotoHeaders(PERSONAL_RECIPE, 'secret')).toEqual({ Authorization: 'Bearer secret' });
});

test("does not send the token to the host of a published recipe's photo", () => {
  expect(getPhotoHeaders(PASTA_RECIPE, 'secret')).toBeUndefined();
});
