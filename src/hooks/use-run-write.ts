import { useServices } from "@/context/services-context";
import { useReportError } from "@/hooks/use-report-error";
import type { Database } from "@/models/database";

/** Returns a function that runs a database `write` and reports a failure to the user. */
export function useRunWrite(): (operation: string, write: (database: Database) => void) => void {
    const { getDatabase } = useServices();
    const reportError = useReportError();
    return (operation, write) => {
        try {
            write(getDatabase());
        } catch (error) {
            reportError(operation, error, "Couldn’t save that. Please try again.");
        }
    };
}
