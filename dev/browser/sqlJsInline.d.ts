// @types/sql.js lacks this build, which embeds the WebAssembly binary.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
