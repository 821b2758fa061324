import type { Database as SqlJsConnection } from "sql.js";

import type { Database, SqlParameter } from "@/models/database";

export type SqlJsDatabase = Database & {
    /** If `true`, the next `runSync` call throws and resets it. */
    shouldFailNextWrite: boolean;
};

/**
 * Adapts a sql.js connection to the app's `Database`.
 *
 * @param onCommit - Called after each write that is outside a transaction, and after each committed transaction.
 */
export function createSqlJsDatabase(connection: SqlJsConnection, onCommit?: () => void): SqlJsDatabase {
    let isInTransaction = false;

    function selectRows<Row>(source: string, parameters: SqlParameter[]): Row[] {
        const [result] = connection.exec(source, parameters);
        if (!result) {
            return [];
        }
        return result.values.map(
            (values) => Object.fromEntries(result.columns.map((column, index) => [column, values[index]])) as Row,
        );
    }

    const database: SqlJsDatabase = {
        shouldFailNextWrite: false,
        execSync(source) {
            connection.exec(source);
        },
        runSync(source, parameters) {
            if (database.shouldFailNextWrite) {
                database.shouldFailNextWrite = false;
                throw new Error("Simulated write failure");
            }
            connection.run(source, parameters);
            if (!isInTransaction) {
                onCommit?.();
            }
        },
        getAllSync: selectRows,
        getFirstSync<Row>(source: string, parameters: SqlParameter[]) {
            return selectRows<Row>(source, parameters)[0] ?? null;
        },
        withTransactionSync(task) {
            connection.exec("BEGIN");
            isInTransaction = true;
            try {
                task();
                connection.exec("COMMIT");
            } catch (error) {
                connection.exec("ROLLBACK");
                throw error;
            } finally {
                isInTransaction = false;
            }
            onCommit?.();
        },
    };
    return database;
}
