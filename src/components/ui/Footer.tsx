import type { PropsWithChildren } from "react";

import { ContentColumn } from "@/components/ui/ContentColumn";

/** The area under a screen's scrolling content, which keeps its main button in view. */
export function Footer({ children }: PropsWithChildren) {
    return <ContentColumn className="pb-4 pt-2">{children}</ContentColumn>;
}
