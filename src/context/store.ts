import { createStore, type StoreApi } from "zustand";

import type { DailyAssignment } from "@/models/daily-assignment";
import type { Services } from "@/models/services";
import type { Settings } from "@/models/settings";
import type { DatedWord } from "@/models/word";
import { countAssignments, listAssignments } from "@/storage/assignment-storage";
import { listBookmarks } from "@/storage/bookmark-storage";
import { getSettings } from "@/storage/settings-storage";
import { refreshDailyWord } from "@/tasks/refresh-daily-word";
import { logError } from "@/utils/log";
import { listAssignedWords } from "@/utils/word/assigned-words";

/** The screens' read-only copy of the database. A caller writes to the database first and then reloads a part. */
export type StoreState = {
    /** The local date at the last refresh. */
    today: string;
    settings: Settings;
    /** Newest date first. */
    assignments: DailyAssignment[];
    /** `assignments` joined with the catalog. */
    assignedWords: DatedWord[];
    /** Most recently saved first. */
    bookmarkedWordIds: ReadonlySet<string>;
    /** `true` until the running refresh has completed its assignment step. */
    isAssigning: boolean;
    hasAssignmentFailed: boolean;
    /** The number of refreshes that have completed their assignment step. */
    refreshCount: number;
    /** `true` while the open app captures the wallpapers of the next days. */
    isCapturingWallpapers: boolean;
    setIsCapturingWallpapers(isCapturingWallpapers: boolean): void;
    reloadSettings(): void;
    reloadBookmarks(): void;
    /** Runs `refreshDailyWord` and reloads what it changes. Never rejects. */
    runRefresh(): Promise<void>;
};

/** Creates the store from the current contents of the database. Throws if the database cannot be opened. */
export function createAppStore(services: Services): StoreApi<StoreState> {
    const database = services.getDatabase();

    function loadAssignments() {
        const assignments = listAssignments(database);
        return { assignments, assignedWords: listAssignedWords(assignments) };
    }

    function loadBookmarkedWordIds() {
        return new Set(listBookmarks(database).map((bookmark) => bookmark.wordId));
    }

    function completeAssignment(today: string, isSuccessful: boolean) {
        const { assignments, refreshCount } = store.getState();
        // Assignments are append-only, so an equal count means equal rows, and the lists need not render again.
        if (countAssignments(database) !== assignments.length) {
            store.setState(loadAssignments());
        }
        store.setState({
            today,
            isAssigning: false,
            hasAssignmentFailed: !isSuccessful,
            refreshCount: refreshCount + 1,
        });
    }

    const store = createStore<StoreState>((setState, getState) => ({
        today: services.clock.getLocalDate(),
        settings: getSettings(database),
        ...loadAssignments(),
        bookmarkedWordIds: loadBookmarkedWordIds(),
        isAssigning: true,
        hasAssignmentFailed: false,
        refreshCount: 0,
        isCapturingWallpapers: false,
        setIsCapturingWallpapers: (isCapturingWallpapers) => setState({ isCapturingWallpapers }),
        reloadSettings: () => setState({ settings: getSettings(database) }),
        reloadBookmarks: () => setState({ bookmarkedWordIds: loadBookmarkedWordIds() }),
        async runRefresh() {
            setState({ isAssigning: true });
            try {
                await refreshDailyWord(services, completeAssignment);
                getState().reloadSettings();
            } catch (error) {
                logError("reload the stored data", error);
                setState({ isAssigning: false });
            }
        },
    }));
    return store;
}
