import { fromByteArray, toByteArray } from "base64-js";
import { Asset } from "expo-asset";
import initSqlJs from "sql.js";
import sqlJsWasm from "sql.js/dist/sql-wasm-browser.wasm";

import { createSqlJsDatabase, type SqlJsDatabase } from "../fakes/sql-js-database";

const STORAGE_KEY = "dayleaf.database";

/** Opens the sql.js database that is kept in `localStorage`, and writes it back after each commit. */
export async function openBrowserDatabase(): Promise<SqlJsDatabase> {
    const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri });
    const connection = new sqlJs.Database(toByteArray(localStorage.getItem(STORAGE_KEY) ?? ""));
    return createSqlJsDatabase(connection, () => localStorage.setItem(STORAGE_KEY, fromByteArray(connection.export())));
}

/** Deletes the stored database. A connection that is already open is not affected. */
export function deleteBrowserDatabase(): void {
    localStorage.removeItem(STORAGE_KEY);
}
