import type { RefreshServices } from "@/models/services";
import type { Word } from "@/models/word";
import { loadWidgetContent } from "@/tasks/load-widget-content";
import { getWallpaperFileName } from "@/utils/wallpaper-file-name";

export type WallpaperImage = {
    word: Word;
    fileName: string;
    isToday: boolean;
};

/** Returns the images that the wallpaper cache must hold: one for each scheduled date, in the current theme. */
export function listWallpaperImages(services: RefreshServices): WallpaperImage[] {
    const { today, theme, schedule } = loadWidgetContent(services);
    return schedule.map(({ date, word }) => ({
        word,
        fileName: getWallpaperFileName(word.id, theme.id),
        isToday: date === today,
    }));
}
