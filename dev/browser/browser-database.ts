import { fromByteArray, toByteArray } from "base64-js";
import { Asset } from "expo-asset";
import initSqlJs from "sql.js";
import sqlJsWasm from "sql.js/dist/sql-wasm-browser.wasm";

import { createSqlJsDatabase, type SqlJsDatabase } from "../fakes/sql-js-database";

const STORAGE_KEY = "dayleaf.database";
/** sql.js can only export the whole database, so commits are saved together, outside the tap that caused them. */
const SAVE_DELAY_MS = 1000;

let hasUnsavedCommits = false;

/** Opens the sql.js database that is kept in `localStorage`. It is saved soon after a commit and before an unload. */
export async function openBrowserDatabase(): Promise<SqlJsDatabase> {
    const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri });
    const connection = new sqlJs.Database(toByteArray(localStorage.getItem(STORAGE_KEY) ?? ""));

    function saveDatabase() {
        if (hasUnsavedCommits) {
            localStorage.setItem(STORAGE_KEY, fromByteArray(connection.export()));
            hasUnsavedCommits = false;
        }
    }

    addEventListener("pagehide", saveDatabase);
    return createSqlJsDatabase(connection, () => {
        hasUnsavedCommits = true;
        setTimeout(saveDatabase, SAVE_DELAY_MS);
    });
}

/** Deletes the stored database and discards any commits that are not yet saved. */
export function deleteBrowserDatabase(): void {
    hasUnsavedCommits = false;
    localStorage.removeItem(STORAGE_KEY);
}
