import { formatChecksumList, getChecksumListName, parseChecksumList } from './checksumFormat';

const HASH = 'a'.repeat(64);

test('a list keeps spaces, accents and emoji in a path', async () => {
  const checksums = new Map([['Café 🎉/a  b.jpg', HASH]]);

  expect(await parseChecksumList(await formatChecksumList(checksums))).toEqual(checksums);
});

test('a list that was saved on Windows is read', async () => {
  expect(await parseChecksumList(`${HASH} *Trip/a.jpg\r\n`)).toEqual(new Map([['Trip/a.jpg', HASH]]));
});

test.each(['../a.jpg', '/etc/passwd', 'Trip/../../a.jpg', 'Trip\\..\\a.jpg'])(
  'the path %s is ignored',
  async (path) => {
    expect((await parseChecksumList(`${HASH}  ${path}\n`)).size).toBe(0);
  },
);

test('an unterminated last line is ignored', async () => {
  expect((await parseChecksumList(`${HASH}  Trip/a.j`)).size).toBe(0);
});

test('an album cannot take the list name of a month', () => {
  expect(getChecksumListName('all-photos-2023-03')).not.toBe(getChecksumListName('All Photos/2023/03'));
});
