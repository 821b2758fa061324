import { SoundTable } from "@/components/settings/SoundTable";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { StackPage } from "@/components/ui/StackPage";
import { PronunciationButton } from "@/components/word/PronunciationButton";
import { CONSONANT_SOUNDS, VOWEL_SOUNDS } from "@/data/respelling-key";
import { getSampleWord } from "@/data/sample-words";

/** Explains the respellings, from the table that generates them. */
export function PronunciationKeyScreen() {
    const sampleWord = getSampleWord("advanced");
    return (
        <StackPage title="Pronunciation key">
            <Card className="items-center gap-3 p-5">
                <AppText variant="display">{sampleWord.headword}</AppText>
                <PronunciationButton word={sampleWord} />
                <AppText variant="body" color="secondaryText" className="text-center">
                    Say it the way it looks. Hyphens divide the syllables, and the one in CAPITALS is stressed.
                </AppText>
            </Card>
            <LabeledSection title="Vowels">
                <SoundTable sounds={VOWEL_SOUNDS} />
            </LabeledSection>
            <LabeledSection title="Consonants">
                <SoundTable sounds={CONSONANT_SOUNDS} />
            </LabeledSection>
        </StackPage>
    );
}
