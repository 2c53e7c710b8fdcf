import {updateHash} from './resumableHash';

// The state after "ab", as stored in archives.hash_state. If a hash-wasm upgrade fails this test,
// add a migration that deletes the unfinished uploads, and regenerate the value.
const STORED_HASH_STATE = Buffer.from(
  'jtaVo2FiAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACAAAAAAAAAGfmCWqFrme7cvNuPDr1T6V/Ug5RjGgFm6vZgx8ZzeBbIAAAAAAAAAA=',
  'base64',
);

test('updateHash continues a state that an earlier release stored', async () => {
  const {sha256} = await updateHash(STORED_HASH_STATE, Buffer.from('c'));

  expect(sha256).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
