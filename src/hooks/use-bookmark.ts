import { useServices } from "@/context/services-context";
import { useStoreState } from "@/context/store-context";
import { useRunWrite } from "@/hooks/use-run-write";
import { deleteBookmark, insertBookmark } from "@/storage/bookmark-storage";
import { logError } from "@/utils/log";

/** Returns the bookmark state of `wordId` and a function that toggles it. */
export function useBookmark(wordId: string) {
    const { clock, haptics } = useServices();
    const runWrite = useRunWrite();
    const isBookmarked = useStoreState((state) => state.bookmarkedWordIds.has(wordId));
    const reloadBookmarks = useStoreState((state) => state.reloadBookmarks);

    function toggleBookmark() {
        runWrite(`toggle the bookmark of word ${wordId}`, (database) => {
            if (isBookmarked) {
                deleteBookmark(database, wordId);
            } else {
                insertBookmark(database, { wordId, savedAt: clock.getTimestamp() });
            }
            reloadBookmarks();
            haptics.playLightImpact().catch((error) => logError("play the haptic feedback", error));
        });
    }

    return { isBookmarked, toggleBookmark };
}
