import { Platform } from "react-native";

import { PinWidgetButton } from "@/components/settings/PinWidgetButton";
import { StepList } from "@/components/settings/StepList";
import { WidgetIllustration } from "@/components/settings/WidgetIllustration";
import { AppText } from "@/components/ui/AppText";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { StackPage } from "@/components/ui/StackPage";

const ANDROID_STEPS = [
    "Touch and hold an empty spot on your home screen.",
    "Tap Widgets and find Dayleaf.",
    "Drag it into place, then pull its edges to resize it.",
];

const IOS_HOME_SCREEN_STEPS = [
    "Touch and hold an empty spot on your Home Screen.",
    "Tap Edit, then Add Widget. On older versions of iOS, tap +.",
    "Find Dayleaf, choose a size and tap Add Widget.",
];

const IOS_LOCK_SCREEN_STEPS = [
    "Touch and hold your Lock Screen, then tap Customize.",
    "Tap the widget area, or the date above the clock.",
    "Choose Dayleaf and tap Done.",
];

function AndroidGuide() {
    return (
        <>
            <PinWidgetButton />
            <LabeledSection
                title="Or add it yourself"
                footnote="If the new word arrives late, let Dayleaf run in the background in your phone’s battery settings."
            >
                <StepList steps={ANDROID_STEPS} />
            </LabeledSection>
        </>
    );
}

function IosGuide() {
    return (
        <>
            <LabeledSection title="Home Screen">
                <StepList steps={IOS_HOME_SCREEN_STEPS} />
            </LabeledSection>
            <LabeledSection
                title="Lock Screen"
                footnote="Open Dayleaf once a month to keep the widgets supplied with words."
            >
                <StepList steps={IOS_LOCK_SCREEN_STEPS} />
            </LabeledSection>
        </>
    );
}

/** "About the widget": an image of it, and how to add it on this platform. */
export function WidgetGuideScreen() {
    return (
        <StackPage title="The widget">
            <WidgetIllustration />
            <AppText variant="body" className="px-1">
                Read each day’s word without opening the app. It changes after midnight and follows your theme.
            </AppText>
            {Platform.OS === "ios" ? <IosGuide /> : <AndroidGuide />}
        </StackPage>
    );
}
