import { Image, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { StackPage } from "@/components/ui/StackPage";
import { WORDS } from "@/data/catalog";

import { version } from "../../package.json";

const TOPICS = [
    {
        title: "Privacy",
        paragraphs: [
            "Dayleaf never goes online and collects nothing. There is no account, and no ads, notifications or tracking.",
            "Dayleaf sends your words nowhere. Uninstalling the app erases them, so save a backup first.",
        ],
    },
    {
        title: "The words and the voice",
        paragraphs: [
            `The ${WORDS.length} entries were written by an AI language model and checked against open dictionaries.`,
            "The voice is synthesized from the same sounds as the printed pronunciation.",
        ],
    },
    {
        title: "Credits",
        paragraphs: [
            "Voice: CMU Flite, © Carnegie Mellon University, shaped with Praat.",
            "Checked against Princeton’s WordNet, the CMU Pronouncing Dictionary, GCIDE and SUBTLEX-US.",
            "Type: Fraunces, Newsreader and Figtree, under the SIL Open Font License. Icons: Ionicons, under the MIT License.",
        ],
    },
];

/** The version, privacy, how the entries and the voice were made, and credits. */
export function AboutScreen() {
    return (
        <StackPage title="About">
            <View className="items-center gap-1 pt-4">
                <Image
                    source={require("@/assets/brand/icon.png")}
                    alt="Dayleaf’s icon"
                    style={{ width: 96, height: 96, borderRadius: 22 }}
                />
                <AppText role="heading" variant="title" className="mt-3">
                    Dayleaf
                </AppText>
                <AppText variant="body" color="secondaryText">
                    Version {version}
                </AppText>
            </View>
            {TOPICS.map(({ title, paragraphs }) => (
                <LabeledSection key={title} title={title}>
                    <Card className="gap-3 p-4">
                        {paragraphs.map((paragraph) => (
                            <AppText key={paragraph} variant="body">
                                {paragraph}
                            </AppText>
                        ))}
                    </Card>
                </LabeledSection>
            ))}
        </StackPage>
    );
}
