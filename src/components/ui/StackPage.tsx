import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";

import { IconButton } from "@/components/controls/IconButton";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";

type StackPageProps = PropsWithChildren<{
    title: string;
    rightButton?: ReactNode;
}>;

/** A scrolling screen above the tabs, with a back button. */
export function StackPage({ title, rightButton, children }: StackPageProps) {
    const navigation = useNavigation();
    const backButton = <IconButton label="Back" iconName="chevron-back" onPress={navigation.goBack} />;
    return (
        <Screen>
            <Header title={title} leftButton={backButton} rightButton={rightButton} />
            <ScrollContent className="gap-6 pt-1">{children}</ScrollContent>
        </Screen>
    );
}
