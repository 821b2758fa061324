import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { startOfDay } from "date-fns/startOfDay";

import type { Services } from "@/models/services";
import type { DatedWord } from "@/models/word";
import { widget } from "@/services/widget";
import { listAssignments } from "@/storage/assignment-storage";
import { listAssignedWords } from "@/utils/word/assigned-words";

import { createSeededServices } from "../support/stored-data";

/** Creates test services that have the platform's real widget service and a selected level. */
export async function createWidgetServices() {
    return { ...(await createSeededServices(0)), widget };
}

export type WidgetServices = Awaited<ReturnType<typeof createWidgetServices>>;

/** Returns the words that History lists, oldest first. */
export function listHistory({ getDatabase }: Services): DatedWord[] {
    return listAssignedWords(listAssignments(getDatabase())).reverse();
}

/** Sets the system time to 00:01 on the date that is `dayCount` days ahead. */
export function advanceDays(dayCount: number): void {
    jest.setSystemTime(addMinutes(startOfDay(addDays(Date.now(), dayCount)), 1));
}
