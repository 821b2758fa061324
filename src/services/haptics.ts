import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import type { Haptics } from "@/models/services";

/** The device's haptic feedback. */
export const haptics: Haptics = {
    playLightImpact: () => impactAsync(ImpactFeedbackStyle.Light),
};
