/* eslint-env browser, worker */

import {expose} from '/vendor/comlink.js';
import initializeSqlite from '/vendor/sqlite3.js';

// The default OPFS VFS warns without COOP and COEP headers. The pool VFS used here needs neither.
globalThis.sqlite3ApiConfig = {warn: () => undefined};

/** One worker at a time can hold the pool's files, so a reloaded page waits for the previous worker to end. */
function acquirePoolLock() {
  return new Promise(resolve => {
    navigator.locks.request('sqlite-pool', () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

const sqlitePromise = initializeSqlite();
const poolPromise = Promise.all([sqlitePromise, acquirePoolLock()]).then(
  ([sqlite]) => sqlite.installOpfsSAHPoolVfs({}),
);
const databases = [];

expose({
  async openUserDatabase() {
    const pool = await poolPromise;
    const database = new pool.OpfsSAHPoolDb('/user.sqlite');
    // The pool has no shared memory, so it supports the app's WAL mode only with an exclusive lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    return databases.push(database) - 1;
  },
  async openReferenceDatabase() {
    const {capi, oo1, wasm} = await sqlitePromise;
    const response = await fetch('/reference.sqlite');
    const bytes = new Uint8Array(await response.arrayBuffer());
    const database = new oo1.DB();
    database.checkRc(
      capi.sqlite3_deserialize(
        database.pointer,
        'main',
        wasm.allocFromTypedArray(bytes),
        bytes.length,
        bytes.length,
        capi.SQLITE_DESERIALIZE_FREEONCLOSE + capi.SQLITE_DESERIALIZE_READONLY,
      ),
    );
    return databases.push(database) - 1;
  },
  execute(handle, sql, parameters) {
    return databases[handle].selectObjects(
      sql,
      parameters.length > 0 ? parameters : undefined,
    );
  },
  close(handle) {
    databases[handle].close();
  },
  async removeUserDatabase() {
    await (await poolPromise).wipeFiles();
  },
});
