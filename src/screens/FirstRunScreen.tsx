import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { LevelOption } from "@/components/first-run/LevelOption";
import { AppText } from "@/components/ui/AppText";
import { ContentColumn } from "@/components/ui/ContentColumn";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useBackup } from "@/hooks/use-backup";
import { useChangeSettings } from "@/hooks/use-change-settings";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { LEVELS, type Level } from "@/models/level";

/** The level picker. Storing a level assigns the first word and replaces this screen with the tabs. */
export function FirstRunScreen() {
    const [selectedLevel, setSelectedLevel] = useState<Level | null>(null);
    const isShortWindow = useIsShortWindow();
    const changeSettings = useChangeSettings();
    const { pickAndRestoreBackup } = useBackup();

    return (
        <Screen>
            <ScrollContent className="gap-2.5 pt-5">
                <AppText variant="label" color="accent">
                    Dayleaf
                </AppText>
                <AppText role="heading" variant={isShortWindow ? "title" : "display"} maxFontSizeMultiplier={1.4}>
                    {"One good word,\nevery day."}
                </AppText>
                <AppText variant="body" color="secondaryText">
                    Pick where to begin. You can change it later.
                </AppText>
                <View role="radiogroup" aria-label="Level" className="mt-1.5 grow gap-2.5">
                    {LEVELS.map((level) => (
                        <LevelOption
                            key={level}
                            level={level}
                            isSelected={level === selectedLevel}
                            onSelect={setSelectedLevel}
                        />
                    ))}
                </View>
            </ScrollContent>
            <ContentColumn className="pt-2">
                <Button
                    label="Show my first word"
                    isDisabled={selectedLevel === null}
                    onPress={() => changeSettings({ level: selectedLevel })}
                />
                <Button label="Restore a backup" variant="link" onPress={pickAndRestoreBackup} />
            </ContentColumn>
        </Screen>
    );
}
