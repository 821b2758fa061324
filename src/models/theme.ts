/** The semantic color tokens, each as `#RRGGBB`. */
export type ThemeColors = {
    background: string;
    card: string;
    border: string;
    text: string;
    secondaryText: string;
    accent: string;
    onAccent: string;
    bookmarkColor: string;
};

/** A bundled color theme. */
export type Theme = ThemeColors & {
    id: string;
    name: string;
    mode: "light" | "dark";
};
