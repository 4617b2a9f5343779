import { readFileSync } from 'node:fs';

import initSqlJs, { type SqlJsStatic } from 'sql.js';

/** Compiles SQLite synchronously. The default compilation takes real time, which fake timers cannot advance. */
export function loadSqlJsInNode(): Promise<SqlJsStatic> {
  return initSqlJs({
    instantiateWasm(imports, onInstantiated) {
      const binary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
      const instance = new WebAssembly.Instance(new WebAssembly.Module(binary), imports);
      onInstantiated(instance);
      return instance.exports;
    },
  });
}
