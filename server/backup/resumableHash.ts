import {createSHA256} from 'hash-wasm';

// node:crypto cannot serialize a hash in progress, and the next part may reach another instance.
// One hasher serves all requests, since each use of it below is synchronous.
const hasherPromise = createSHA256();

/** Continues the SHA-256 in `hashState` (null starts one). `sha256` covers all bytes so far. */
export async function updateHash(
  hashState: Uint8Array | null,
  bytes: Uint8Array,
): Promise<{hashState: Uint8Array; sha256: string}> {
  const hasher = await hasherPromise;
  if (hashState) {
    hasher.load(hashState);
  } else {
    hasher.init();
  }
  hasher.update(bytes);
  return {hashState: hasher.save(), sha256: hasher.digest('hex')};
}
