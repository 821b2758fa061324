/** The difficulty levels, in ascending order. */
export const LEVELS = ["foundation", "intermediate", "advanced", "expert"] as const;

export type Level = (typeof LEVELS)[number];

/** The display name of each level. */
export const LEVEL_NAMES: Record<Level, string> = {
    foundation: "Foundation",
    intermediate: "Intermediate",
    advanced: "Advanced",
    expert: "Expert",
};
