import { useStoreState } from "@/context/store-context";
import { getSampleWord } from "@/data/sample-words";
import type { Word } from "@/models/word";

/** Returns the word for illustrations: the latest assigned word, so that they reveal no future word. */
export function usePreviewWord(): Word {
    return useStoreState((state) => state.assignedWords[0]?.word) ?? getSampleWord("foundation");
}
