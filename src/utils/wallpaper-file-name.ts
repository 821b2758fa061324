/** Returns the wallpaper cache's file name for the image of `wordId` in `themeId`. */
export function getWallpaperFileName(wordId: string, themeId: string): string {
    return `${wordId}-${themeId}.png`;
}
