import type { Database } from "@/models/database";
import type { Settings } from "@/models/settings";

type SettingsRow = Omit<Settings, "lockScreenEnabled"> & { lockScreenEnabled: 0 | 1 };

/** Returns the settings row, which the first migration creates. */
export function getSettings(database: Database): Settings {
    const row = database.getFirstSync<SettingsRow>(
        `SELECT level, theme_id AS themeId, lock_screen_enabled AS lockScreenEnabled,
            last_wallpaper_date AS lastWallpaperDate, wallpaper_failure AS wallpaperFailure, shuffle_seed AS shuffleSeed
        FROM settings`,
        [],
    );
    if (!row) {
        throw new Error("Table settings has 0 rows; expected 1");
    }
    return { ...row, lockScreenEnabled: row.lockScreenEnabled === 1 };
}

/** Writes `changes` and leaves the other settings as they are. */
export function updateSettings(database: Database, changes: Partial<Settings>): void {
    const settings = { ...getSettings(database), ...changes };
    database.runSync(
        `UPDATE settings SET level = ?, theme_id = ?, lock_screen_enabled = ?,
            last_wallpaper_date = ?, wallpaper_failure = ?, shuffle_seed = ?`,
        [
            settings.level,
            settings.themeId,
            Number(settings.lockScreenEnabled),
            settings.lastWallpaperDate,
            settings.wallpaperFailure,
            settings.shuffleSeed,
        ],
    );
}
