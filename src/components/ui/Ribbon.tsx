import { View } from "react-native";

type RibbonProps = {
    width: number;
    isFilled: boolean;
    /** The color behind the ribbon, which also fills its notch. */
    backdropColor?: "card" | "background";
};

const HEIGHT_TO_WIDTH_RATIO = 1.9;

/** The bookmark ribbon that hangs from the top of a card. A rotated square at its bottom edge forms the notch. */
export function Ribbon({ width, isFilled, backdropColor = "card" }: RibbonProps) {
    const height = Math.round(width * HEIGHT_TO_WIDTH_RATIO);
    const notchDepth = width / 2;
    const notchTop = height - notchDepth + (width * (Math.SQRT2 - 1)) / 2;
    const notchColorClass = backdropColor === "card" ? "bg-card" : "bg-background";

    return (
        <View className="overflow-hidden" style={{ width, height }}>
            <View className={`flex-1 ${isFilled ? "bg-bookmark" : "border-x-[1.5px] border-secondary"}`} />
            <View
                className={`absolute ${notchColorClass} ${isFilled ? "" : "border-[1.5px] border-secondary"}`}
                style={{ top: notchTop, width, height: width, transform: [{ rotate: "45deg" }] }}
            />
        </View>
    );
}
