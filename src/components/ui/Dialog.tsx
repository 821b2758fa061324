import { Modal, ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Button } from "@/components/controls/Button";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ThemeScope, useTheme } from "@/context/theme-context";

export type DialogContent = {
    iconName: IconName;
    title: string;
    paragraphs: string[];
};

/** A modal message with one button. Android's back button also closes it. */
export function Dialog({ iconName, title, paragraphs, onClose }: DialogContent & { onClose: () => void }) {
    const theme = useTheme();
    const isMotionReduced = useReducedMotion();
    const backdropClass = theme.mode === "light" ? "bg-primary/50" : "bg-background/80";
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType={isMotionReduced ? "none" : "fade"}
            aria-label={title}
            onRequestClose={onClose}
        >
            <ThemeScope theme={theme} className={`flex-1 items-center justify-center px-5 py-16 ${backdropClass}`}>
                <View className="max-h-full w-full max-w-96 gap-5 rounded-word-card border border-border bg-card p-6">
                    <ScrollView contentContainerClassName="gap-3" alwaysBounceVertical={false}>
                        <Icon name={iconName} size={32} color="accent" />
                        <AppText role="heading" variant="title">
                            {title}
                        </AppText>
                        {paragraphs.map((paragraph) => (
                            <AppText key={paragraph} variant="body" color="secondaryText">
                                {paragraph}
                            </AppText>
                        ))}
                    </ScrollView>
                    <Button label="OK" onPress={onClose} />
                </View>
            </ThemeScope>
        </Modal>
    );
}
