import { openDatabaseSync } from "expo-sqlite";

import { createDatabaseGetter } from "@/storage/connection";

/**
 * Returns the connection that the app and the headless task share. It is never closed. Without `useNewConnection`,
 * a reloaded JavaScript runtime would reuse a native handle that closes when the previous wrapper is collected.
 */
export const getDatabase = createDatabaseGetter(() => openDatabaseSync("dayleaf.db", { useNewConnection: true }));
