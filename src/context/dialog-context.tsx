import { createContext, useState, type PropsWithChildren } from "react";

import { Dialog, type DialogContent } from "@/components/ui/Dialog";
import { useRequiredContext } from "@/context/required-context";

type ShowDialog = (content: DialogContent) => void;

const DialogContext = createContext<ShowDialog | null>(null);

/** Displays one dialog at a time. It is above the navigator, so a dialog outlives the screen that opened it. */
export function DialogProvider({ children }: PropsWithChildren) {
    const [content, setContent] = useState<DialogContent | null>(null);
    return (
        <DialogContext value={setContent}>
            {children}
            {content && <Dialog {...content} onClose={() => setContent(null)} />}
        </DialogContext>
    );
}

/** Returns the function that displays a message until the user dismisses it. */
export function useShowDialog(): ShowDialog {
    return useRequiredContext(DialogContext, "DialogContext");
}
