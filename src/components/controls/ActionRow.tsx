import { Pressable } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";

type ActionRowProps = {
    label: string;
    iconName: IconName;
    onPress: () => void;
};

/** A settings row that opens a page or starts an action. */
export function ActionRow({ label, iconName, onPress }: ActionRowProps) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            className="min-h-[54px] flex-row items-center gap-3 px-4 py-3 active:bg-border/40"
        >
            <Icon name={iconName} size={21} color="accent" />
            <AppText variant="control" className="flex-1">
                {label}
            </AppText>
            <Icon name="chevron-forward" size={18} color="secondaryText" />
        </Pressable>
    );
}
