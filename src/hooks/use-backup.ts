import { useShowDialog } from "@/context/dialog-context";
import { useServices } from "@/context/services-context";
import { useStoreState } from "@/context/store-context";
import { useReportError } from "@/hooks/use-report-error";
import { useThrottle } from "@/hooks/use-throttle";
import { serializeBackup } from "@/storage/backup/serialize-backup";
import { restoreBackup } from "@/tasks/restore-backup";
import { logError } from "@/utils/log";
import { describeRejection, describeRestore } from "@/utils/text/backup-messages";

/** Returns the two backup actions. Each reports its own outcome to the user. */
export function useBackup() {
    const { getDatabase, clock, fileSharing } = useServices();
    const showDialog = useShowDialog();
    const reportError = useReportError();
    const runThrottled = useThrottle();
    const reloadSettings = useStoreState((state) => state.reloadSettings);
    const reloadBookmarks = useStoreState((state) => state.reloadBookmarks);
    const runRefresh = useStoreState((state) => state.runRefresh);

    function showRestoreFailure(message: string) {
        showDialog({
            iconName: "alert-circle-outline",
            title: "Couldn’t restore",
            paragraphs: [message, "Nothing on this phone was changed."],
        });
    }

    async function shareBackup() {
        try {
            await fileSharing.shareJsonFile(
                `dayleaf-backup-${clock.getLocalDate()}.json`,
                serializeBackup(getDatabase()),
            );
        } catch (error) {
            reportError("share the backup", error, "Couldn’t save a backup. Please try again.");
        }
    }

    async function pickAndRestoreBackup() {
        try {
            const file = await fileSharing.pickFile();
            if (!file) {
                return;
            }
            const result = await restoreBackup(getDatabase(), file);
            if ("reason" in result) {
                showRestoreFailure(describeRejection(result));
                return;
            }
            reloadSettings();
            reloadBookmarks();
            runRefresh();
            showDialog({
                iconName: "checkmark-circle-outline",
                title: "Backup restored",
                paragraphs: describeRestore(result),
            });
        } catch (error) {
            logError("restore the backup", error);
            showRestoreFailure("The file couldn’t be read, or its words couldn’t be saved. Please try again.");
        }
    }

    // A double tap would open the share sheet or the picker twice, and the system rejects the second request.
    return {
        shareBackup: () => runThrottled(shareBackup),
        pickAndRestoreBackup: () => runThrottled(pickAndRestoreBackup),
    };
}
