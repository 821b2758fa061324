import type { Database } from "@/models/database";
import { migrateDatabase } from "@/storage/migrations";

/** Returns a getter that opens and migrates one shared connection on first use, and retries after a failure. */
export function createDatabaseGetter(openDatabase: () => Database): () => Database {
    let database: Database | undefined;
    let isMigrated = false;

    return () => {
        database ??= openDatabase();
        if (!isMigrated) {
            migrateDatabase(database);
            isMigrated = true;
        }
        return database;
    };
}
