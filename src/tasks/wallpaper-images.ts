import type { RefreshServices } from "@/models/services";
import type { Word } from "@/models/word";
import { loadWidgetContent } from "@/tasks/load-widget-content";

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
        fileName: `${word.id}-${theme.id}.png`,
        isToday: date === today,
    }));
}
