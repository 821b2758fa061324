import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { WORDS } from "@/data/catalog";

/** The message above the last word once every word is assigned. */
export function CatalogExhaustedNotice() {
    const navigation = useNavigation();
    return (
        <View className="pb-4">
            <IllustratedMessage
                title="You have met every word"
                message={`All ${WORDS.length} are in your History.`}
                hasIllustration={false}
            />
            <Button label="Practice your words" onPress={() => navigation.navigate("Tabs", { screen: "Practice" })} />
        </View>
    );
}
