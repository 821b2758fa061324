import { TextInput, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { Icon } from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";
import { useHasLargeText } from "@/hooks/use-has-large-text";

/** Far above the longest headword; it keeps a pasted paragraph out of the "No words match" title. */
const MAX_QUERY_LENGTH = 60;

type SearchFieldProps = {
    query: string;
    onChangeQuery: (query: string) => void;
};

/** The search box of a word list, with a clear button while it has text. */
export function SearchField({ query, onChangeQuery }: SearchFieldProps) {
    const theme = useTheme();
    const hasLargeText = useHasLargeText();
    return (
        <View className="justify-center">
            <TextInput
                role="searchbox"
                aria-label="Search your words"
                placeholder={hasLargeText ? "Search" : "Search your words"}
                value={query}
                onChangeText={onChangeQuery}
                maxLength={MAX_QUERY_LENGTH}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                spellCheck={false}
                enterKeyHint="search"
                keyboardAppearance={theme.mode}
                placeholderTextColor={theme.secondaryText}
                cursorColor={theme.accent}
                selectionColor={`${theme.accent}66`}
                className="min-h-12 rounded-card border border-border bg-card py-2 pl-11 pr-12 font-sans text-input text-primary focus:border-accent"
            />
            <View className="pointer-events-none absolute left-4">
                <Icon name="search" size={19} color="secondaryText" />
            </View>
            {query !== "" && (
                <View className="absolute right-0">
                    <IconButton
                        label="Clear search"
                        iconName="close-circle"
                        iconSize={20}
                        color="secondaryText"
                        onPress={() => onChangeQuery("")}
                    />
                </View>
            )}
        </View>
    );
}
