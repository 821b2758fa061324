import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabParamList = {
    Today: undefined;
    History: undefined;
    Saved: undefined;
    Practice: undefined;
    Settings: undefined;
};

export type RootStackParamList = {
    FirstRun: undefined;
    Tabs: NavigatorScreenParams<TabParamList>;
    WordDetail: { wordId: string };
    WidgetGuide: undefined;
    PronunciationKey: undefined;
    About: undefined;
};

// React Navigation types `useNavigation` through this global declaration.
declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
        interface RootParamList extends RootStackParamList {}
    }
}
