import { setStringAsync } from "expo-clipboard";

import type { Clipboard } from "@/models/services";

/** The system clipboard. */
export const clipboard: Clipboard = {
    async copyText(text) {
        await setStringAsync(text);
    },
};
