import { ActionRow } from "@/components/controls/ActionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { useBackup } from "@/hooks/use-backup";

/** The rows that save and restore a backup file. */
export function BackupSection() {
    const { shareBackup, pickAndRestoreBackup } = useBackup();
    return (
        <LabeledSection
            title="Your words"
            footnote="Dayleaf has no account to keep your words in. A backup carries them to a new phone, and restoring deletes nothing."
        >
            <RowGroup>
                <ActionRow label="Save a backup" iconName="share-outline" onPress={shareBackup} />
                <ActionRow label="Restore a backup" iconName="download-outline" onPress={pickAndRestoreBackup} />
            </RowGroup>
        </LabeledSection>
    );
}
