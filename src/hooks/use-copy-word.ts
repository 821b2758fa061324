import { useServices } from "@/context/services-context";
import { useShowToast } from "@/context/toast-context";
import { useReportError } from "@/hooks/use-report-error";
import type { Word } from "@/models/word";

/** Returns a function that copies `word` to the clipboard in three lines and confirms it with a toast. */
export function useCopyWord(word: Word): () => Promise<void> {
    const { clipboard } = useServices();
    const showToast = useShowToast();
    const reportError = useReportError();

    return async () => {
        try {
            await clipboard.copyText(
                `${word.headword}\n/${word.pronunciation}/\n${word.partOfSpeech}: ${word.definition}`,
            );
            showToast("Copied", "checkmark");
        } catch (error) {
            reportError(`copy word ${word.id}`, error, "Couldn’t copy that. Please try again.");
        }
    };
}
