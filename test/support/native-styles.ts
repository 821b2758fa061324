import { Platform, processColor, StyleSheet } from "react-native";
import { getWarnings, registerCSS, setupAllComponents } from "react-native-css-interop/test";
import type { ReactTestInstance } from "react-test-renderer";

setupAllComponents();

beforeEach(() => {
    const css = Platform.select({ ios: process.env.IOS_CSS, android: process.env.ANDROID_CSS });
    registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ["^--tw-"] });
    jest.spyOn(console, "log").mockReset();
});

afterEach(() => {
    // NativeWind reports with `console.log` that a changed class made it remount a component.
    expect(console.log).not.toHaveBeenCalled();
    // Each key is a rendered class that has no native meaning.
    expect(Object.fromEntries(getWarnings())).toEqual({});
});

/** Converts any React Native color to `#RRGGBB`, without its alpha channel. */
function toHexColor(color: string): string {
    const rgb = Number(processColor(color)) & 0xffffff;
    return `#${rgb.toString(16).padStart(6, "0").toUpperCase()}`;
}

/** Returns the distinct `#RRGGBB` values of the style `property` on `element` and its descendants, in tree order. */
export function listColors(element: ReactTestInstance, property: "color" | "backgroundColor" | "borderColor") {
    const hostElements = element.findAll((node) => typeof node.type === "string");
    const colors = hostElements.flatMap((node) => StyleSheet.flatten(node.props.style)?.[property] ?? []);
    return [...new Set(colors.map(toHexColor))];
}
