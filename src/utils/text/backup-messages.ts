import { MAX_BACKUP_MEGABYTES, type BackupRejection, type RestoreSummary } from "@/models/backup";
import { formatCount } from "@/utils/text/format-count";

const FILE_NAME_HINT = "Look for a file whose name begins with “dayleaf-backup”.";

/** Returns the message that tells the user why a file cannot be restored. */
export function describeRejection(rejection: BackupRejection): string {
    switch (rejection.reason) {
        case "tooLarge":
            return `This file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be a Dayleaf backup. ${FILE_NAME_HINT}`;
        case "empty":
            return "This file is empty. Try saving or downloading the backup again.";
        case "truncated":
            return "This backup is cut short or damaged. Try saving or downloading it again.";
        case "notJson":
            return `This file isn’t a Dayleaf backup, or it was saved again in another format or encoding. ${FILE_NAME_HINT}`;
        case "otherApp":
            return `This file isn’t a Dayleaf backup. It may come from another app. ${FILE_NAME_HINT}`;
        case "newerVersion":
            return "This backup comes from a newer version of Dayleaf. Update the app, then try again.";
        case "invalidDate":
            return `This backup has an impossible date: “${rejection.value}”. Its dates should look like 2027-01-31.`;
        case "duplicateEntry":
            return `This backup lists “${rejection.value}” twice.`;
        case "unassignedBookmark":
            return `This backup has a bookmark for “${rejection.value}”, which isn’t in its history.`;
        case "invalidField":
            return `This backup has a missing or damaged entry at “${rejection.path}”. Save a new backup and try again.`;
    }
}

/** Returns the sentences that tell the user what a restore added, moved and skipped. */
export function describeRestore(summary: RestoreSummary): string[] {
    const { addedWordCount, addedBookmarkCount, movedWordCount, skippedWordCount } = summary;
    const sentences = [
        addedWordCount + addedBookmarkCount === 0
            ? "There was nothing new to add."
            : `Added ${formatCount(addedWordCount, "word")} and ${formatCount(addedBookmarkCount, "bookmark")}.`,
    ];
    if (movedWordCount > 0) {
        sentences.push(
            `Moved ${formatCount(movedWordCount, "word")} to an earlier day, so that each day keeps one word.`,
        );
    }
    if (skippedWordCount > 0) {
        sentences.push(`Skipped ${formatCount(skippedWordCount, "word")} already on this phone.`);
    }
    return sentences;
}
