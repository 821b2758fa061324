import { useNavigation } from "@react-navigation/native";

import { ActionRow } from "@/components/controls/ActionRow";
import { BackupSection } from "@/components/settings/BackupSection";
import { LevelSection } from "@/components/settings/LevelSection";
import { LockScreenSection } from "@/components/settings/LockScreenSection";
import { ThemeSection } from "@/components/settings/ThemeSection";
import { Header } from "@/components/ui/Header";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { LabeledSection } from "@/components/ui/LabeledSection";

/** The level, the theme, the lock screen, backups and the help pages. */
export function SettingsScreen() {
    const { navigate } = useNavigation();
    return (
        <Screen>
            <Header title="Settings" />
            <ScrollContent className="gap-6 pt-1">
                <LevelSection />
                <ThemeSection />
                <LockScreenSection />
                <LabeledSection title="Widget">
                    <RowGroup>
                        <ActionRow
                            label="About the widget"
                            iconName="grid-outline"
                            onPress={() => navigate("WidgetGuide")}
                        />
                    </RowGroup>
                </LabeledSection>
                <BackupSection />
                <LabeledSection title="More">
                    <RowGroup>
                        <ActionRow
                            label="Pronunciation key"
                            iconName="volume-high-outline"
                            onPress={() => navigate("PronunciationKey")}
                        />
                        <ActionRow
                            label="About Dayleaf"
                            iconName="information-circle-outline"
                            onPress={() => navigate("About")}
                        />
                    </RowGroup>
                </LabeledSection>
            </ScrollContent>
        </Screen>
    );
}
