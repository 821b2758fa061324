import initSqlJs from "sql.js";

import { DEFAULT_THEME } from "@/data/themes";
import { listAssignments } from "@/storage/assignment-storage";
import { listBookmarks } from "@/storage/bookmark-storage";
import { createDatabaseGetter } from "@/storage/connection";
import { migrateDatabase } from "@/storage/migrations";
import { findActivePracticeSession } from "@/storage/practice-session-storage";
import { getSettings } from "@/storage/settings-storage";

import { createSqlJsDatabase } from "../../../dev/fakes/sql-js-database";
import { dumpTables, readFixture } from "../../support/stored-data";

async function openDatabase(sql = "") {
    const sqlJs = await initSqlJs();
    const database = createSqlJsDatabase(new sqlJs.Database());
    database.execSync(sql);
    return database;
}

async function openMigratedDatabase(sql = "") {
    const database = await openDatabase(sql);
    migrateDatabase(database);
    return database;
}

describe("migrateDatabase", () => {
    it("gives a new installation no level, the default theme and the lock screen off", async () => {
        expect(getSettings(await openMigratedDatabase())).toMatchObject({
            level: null,
            themeId: DEFAULT_THEME.id,
            lockScreenEnabled: false,
            lastWallpaperDate: null,
        });
    });

    it("gives each installation its own shuffle seed", async () => {
        const databases = [await openMigratedDatabase(), await openMigratedDatabase()];

        expect(getSettings(databases[0]).shuffleSeed).not.toBe(getSettings(databases[1]).shuffleSeed);
    });

    it("changes nothing when it runs again", async () => {
        const database = await openMigratedDatabase();
        const expectedTables = dumpTables(database);

        migrateDatabase(database);

        expect(dumpTables(database)).toEqual(expectedTables);
    });

    it("rolls back a migration that fails partway", async () => {
        const database = await openDatabase("CREATE TABLE settings (id)");

        expect(() => migrateDatabase(database)).toThrow("already exists");

        expect(database.getAllSync("SELECT name FROM sqlite_schema", [])).toEqual([{ name: "settings" }]);
        expect(database.getFirstSync("PRAGMA user_version", [])).toEqual({ user_version: 0 });
    });

    it("rejects the schema of a newer release and keeps its rows", async () => {
        const database = await openDatabase(`${readFixture("database-v1.sql")} PRAGMA user_version = 999;`);
        const expectedTables = dumpTables(database);

        expect(() => migrateDatabase(database)).toThrow("Unsupported schema version 999");

        expect(dumpTables(database)).toEqual(expectedTables);
    });
});

describe("the version 1 database fixture", () => {
    const openFixture = () => openMigratedDatabase(readFixture("database-v1.sql"));

    it("migrates to the schema of a new installation", async () => {
        const [fixtureSchema, newSchema] = [await openFixture(), await openMigratedDatabase()].map((database) =>
            database
                .getAllSync<{ sql: string }>("SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name", [])
                .map(({ sql }) => sql.replace(/\s+/g, " ")),
        );

        expect(fixtureSchema).toEqual(newSchema);
    });

    it("keeps its assignments", async () => {
        expect(listAssignments(await openFixture())).toEqual([
            { date: "2027-01-02", wordId: "susurrus", level: "expert", assignedAt: 1798894800000 },
            { date: "2027-01-01", wordId: "laconic", level: "advanced", assignedAt: 1798808400000 },
            { date: "2026-12-30", wordId: "candid", level: "foundation", assignedAt: 1798635600000 },
        ]);
    });

    it("keeps its bookmarks", async () => {
        expect(listBookmarks(await openFixture())).toEqual([
            { wordId: "candid", savedAt: 1798895100000 },
            { wordId: "laconic", savedAt: 1798808460000 },
        ]);
    });

    it("keeps its active practice session", async () => {
        expect(findActivePracticeSession(await openFixture())).toMatchObject({
            wordIds: ["laconic", "candid", "susurrus"],
            position: 1,
            wordSource: "all",
            frontFace: "meaning",
        });
    });

    it("keeps its settings", async () => {
        expect(getSettings(await openFixture())).toMatchObject({
            level: "expert",
            themeId: "midnight",
            lockScreenEnabled: true,
            lastWallpaperDate: "2027-01-02",
            shuffleSeed: 20270102,
        });
    });
});

describe("createDatabaseGetter", () => {
    it("opens the connection once", async () => {
        const openConnection = jest.fn().mockReturnValue(await openDatabase());
        const getDatabase = createDatabaseGetter(openConnection);

        expect(getDatabase()).toBe(getDatabase());
        expect(openConnection).toHaveBeenCalledTimes(1);
    });

    it("retries after opening fails", async () => {
        const openConnection = jest.fn().mockReturnValue(await openDatabase());
        openConnection.mockImplementationOnce(() => {
            throw new Error("Simulated open failure");
        });
        const getDatabase = createDatabaseGetter(openConnection);

        expect(getDatabase).toThrow("Simulated open failure");
        expect(getSettings(getDatabase()).level).toBeNull();
    });

    it("retries after a migration fails", async () => {
        const database = await openDatabase("PRAGMA query_only = ON");
        const getDatabase = createDatabaseGetter(() => database);
        expect(getDatabase).toThrow("readonly");

        database.execSync("PRAGMA query_only = OFF");

        expect(getSettings(getDatabase()).level).toBeNull();
    });
});
