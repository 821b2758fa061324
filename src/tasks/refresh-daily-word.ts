import type { RefreshServices } from "@/models/services";
import { assignWord } from "@/tasks/assign-word";
import { loadWidgetContent } from "@/tasks/load-widget-content";
import { recordDisplayedWords } from "@/tasks/record-displayed-words";
import { updateWallpaper } from "@/tasks/update-wallpaper";
import { logError } from "@/utils/log";

/** Runs `step`, logs its error if it fails, and resolves to whether it succeeded. */
async function runStep(operation: string, step: () => void | Promise<void>): Promise<boolean> {
    try {
        await step();
        return true;
    } catch (error) {
        logError(operation, error);
        return false;
    }
}

/**
 * Brings the assignments, the widget and the wallpaper up to date. It is idempotent, and a failed step is logged
 * without stopping the others.
 *
 * @param onAssignmentComplete - Called with the date and the outcome of the assignment step, before the slower steps.
 */
export async function refreshDailyWord(
    services: RefreshServices,
    onAssignmentComplete?: (date: string, isSuccessful: boolean) => void,
): Promise<void> {
    const { getDatabase, clock, widget } = services;

    const isTimelineRecorded = await runStep("record the displayed words", () => recordDisplayedWords(services));
    const today = clock.getLocalDate();
    const isAssigned = await runStep("assign today's word", () =>
        assignWord(getDatabase(), today, clock.getTimestamp()),
    );
    onAssignmentComplete?.(today, isAssigned);

    // Updating the widget overwrites the timeline, which is the only record of the words that it displayed.
    if (isTimelineRecorded) {
        await runStep("update the widget", () => widget.updateWidget(loadWidgetContent(services)));
    }
    await runStep("update the wallpaper", () => updateWallpaper(services));
}
