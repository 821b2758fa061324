import { View } from "react-native";

/** One segment for each card, filled up to the current card. The header states the same for screen readers. */
export function ProgressBar({ cardIndex, cardCount }: { cardIndex: number; cardCount: number }) {
    return (
        <View aria-hidden className="flex-row gap-1 px-1">
            {Array.from({ length: cardCount }, (_, index) => (
                <View
                    key={index}
                    className={`h-1 flex-1 rounded-full ${index <= cardIndex ? "bg-accent" : "bg-border"}`}
                />
            ))}
        </View>
    );
}
