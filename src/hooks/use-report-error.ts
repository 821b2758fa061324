import { useShowToast } from "@/context/toast-context";
import { logError } from "@/utils/log";

/** Returns a function that logs the `error` of an `operation` that the user is waiting on, and shows `message`. */
export function useReportError(): (operation: string, error: unknown, message: string) => void {
    const showToast = useShowToast();
    return (operation, error, message) => {
        logError(operation, error);
        showToast(message, "alert-circle-outline");
    };
}
