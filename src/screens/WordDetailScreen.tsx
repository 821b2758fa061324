import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import { StackPage } from "@/components/ui/StackPage";
import { ShareButton } from "@/components/word/ShareButton";
import { WordCard } from "@/components/word/WordCard";
import { useStoreState } from "@/context/store-context";
import type { RootStackParamList } from "@/models/routes";

/** The entry of an assigned word. It displays nothing of a word that is not assigned. */
export function WordDetailScreen({ route }: NativeStackScreenProps<RootStackParamList, "WordDetail">) {
    const { wordId } = route.params;
    const entry = useStoreState((state) => state.assignedWords.find(({ word }) => word.id === wordId));
    return (
        <StackPage title="Word" rightButton={entry && <ShareButton word={entry.word} />}>
            {entry && <WordCard {...entry} />}
        </StackPage>
    );
}
