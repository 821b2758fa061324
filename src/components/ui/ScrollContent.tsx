import type { PropsWithChildren } from "react";
import { ScrollView } from "react-native";

import { ContentColumn } from "@/components/ui/ContentColumn";

/** A content column that fills the screen, and scrolls when `children` are taller. */
export function ScrollContent({ className = "", children }: PropsWithChildren<{ className?: string }>) {
    return (
        // `tabIndex` lets a hardware keyboard scroll a page that has no controls.
        <ScrollView
            className="flex-1"
            contentContainerClassName="grow"
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
        >
            <ContentColumn className={`grow pb-4 ${className}`}>{children}</ContentColumn>
        </ScrollView>
    );
}
