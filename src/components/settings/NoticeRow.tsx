import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";

export type Notice = {
    iconName: IconName;
    message: string;
};

/** A settings row that reports a status. */
export function NoticeRow({ iconName, message }: Notice) {
    return (
        <View accessible aria-live="polite" className="flex-row items-center gap-3 px-4 py-3.5">
            <Icon name={iconName} size={21} color="accent" />
            <AppText variant="caption" color="secondaryText" className="flex-1">
                {message}
            </AppText>
        </View>
    );
}
