export type SqlParameter = string | number | null;

/** The synchronous subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export type Database = {
    execSync(source: string): void;
    runSync(source: string, parameters: SqlParameter[]): void;
    getAllSync<Row>(source: string, parameters: SqlParameter[]): Row[];
    getFirstSync<Row>(source: string, parameters: SqlParameter[]): Row | null;
    withTransactionSync(task: () => void): void;
};
