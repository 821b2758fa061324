import { screen } from "@testing-library/react-native";
import { Modal, StyleSheet } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import type { ReactTestInstance } from "react-test-renderer";

import { launchSeededApp, openTab, pressButton, setWindowSize } from "../support/app-driver";
import { createPickedFile } from "../support/stored-data";

// Reanimated reads the system setting once, when it loads.
jest.mock("react-native-reanimated", () => ({
    __esModule: true,
    ...jest.requireActual("react-native-reanimated"),
    useReducedMotion: jest.fn(),
}));

function listAnimatedStyleValues(property: string): unknown[] {
    const styles = screen.UNSAFE_getAllByType(Animated.View).map((view) => StyleSheet.flatten(view.props.style));
    return [...new Set(styles.flatMap((style) => style[property] ?? []))];
}

function hasFixedHeightAncestor(element: ReactTestInstance | null): boolean {
    if (!element) {
        return false;
    }
    return (
        typeof StyleSheet.flatten(element.props.style)?.height === "number" || hasFixedHeightAncestor(element.parent)
    );
}

describe.each([
    { isMotionReduced: false, transitionDurations: [250], bookmarkDurations: [330], dialogAnimation: "fade" },
    { isMotionReduced: true, transitionDurations: [0], bookmarkDurations: [], dialogAnimation: "none" },
])("when reduced motion is $isMotionReduced", ({ isMotionReduced, ...expected }) => {
    beforeEach(() => {
        jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    });

    it("the theme transition follows it", async () => {
        await launchSeededApp();

        expect(listAnimatedStyleValues("transitionDuration")).toEqual(expected.transitionDurations);
    });

    it("the bookmark animation follows it", async () => {
        await launchSeededApp();

        await pressButton(/^Save /);

        expect(listAnimatedStyleValues("animationDuration")).toEqual(expected.bookmarkDurations);
    });

    it("the dialog animation follows it", async () => {
        const { services } = await launchSeededApp();
        services.fileSharing.pickFile.mockResolvedValue(createPickedFile(""));
        await openTab("Settings");

        await pressButton("Restore a backup");

        expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(expected.dialogAnimation);
    });
});

describe("at 200% text", () => {
    beforeEach(async () => {
        setWindowSize(320, 568, 2);
        await launchSeededApp();
    });

    it.each(["Today", "History", "Saved", "Practice", "Settings"])(
        "%s has no fixed height around text",
        async (tabName) => {
            await openTab(tabName);

            const constrainedTexts = screen.getAllByText(/\w/).filter(hasFixedHeightAncestor);

            expect(constrainedTexts.map((text) => text.props.children)).toEqual([]);
        },
    );

    it("chips take the full width", async () => {
        await openTab("Settings");

        expect(screen.getByRole("radio", { name: "Intermediate" })).toHaveStyle({ width: "100%" });
    });
});
