// This build embeds the WebAssembly binary, so neither Metro nor Jest has to locate a `.wasm` file.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  import initSqlJs from 'sql.js';
  export default initSqlJs;
}
