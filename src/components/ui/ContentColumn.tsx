import { View, type ViewProps } from "react-native";

export const CONTENT_COLUMN_CLASSES = "w-full max-w-content self-center px-5";

/** A centered column with the screen's horizontal padding and a maximum width for tablets. */
export function ContentColumn({ className = "", ...viewProps }: ViewProps) {
    return <View {...viewProps} className={`${CONTENT_COLUMN_CLASSES} ${className}`} />;
}
