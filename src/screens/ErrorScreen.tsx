import type { FallbackProps } from "react-error-boundary";

import { Button } from "@/components/controls/Button";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";

/** Replaces the app when the database cannot be opened or a screen throws. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
    return (
        <Screen>
            <ScrollContent>
                <IllustratedMessage
                    title="Something went wrong"
                    message="Dayleaf couldn’t open your words just now. Nothing has been erased."
                    iconName="alert-circle-outline"
                />
                <Button label="Try again" onPress={resetErrorBoundary} />
            </ScrollContent>
        </Screen>
    );
}
