import { createGroupConfirmation } from './deletionConfirmations';

test.each([
  { itemCount: 3, offPhoneItemCount: 0, expected: 'They stay in your photo library.' },
  { itemCount: 1, offPhoneItemCount: 1, expected: 'this may be the only copy' },
  { itemCount: 3, offPhoneItemCount: 1, expected: 'One of them is no longer on your phone' },
  { itemCount: 3, offPhoneItemCount: 2, expected: '2 of them are no longer on your phone' },
  { itemCount: 3, offPhoneItemCount: 3, expected: 'They are no longer on your phone' },
])('says "$expected" when $offPhoneItemCount of $itemCount left the phone', ({ expected, ...counts }) => {
  const { message } = createGroupConfirmation({ id: 1, albumTitle: 'Trip', ...counts });

  expect(message).toContain(expected);
});
