import { PRACTICE_SCENARIOS } from "./practice-scenarios";
import type { Scenario } from "./scenario";
import { SETTINGS_SCENARIOS } from "./settings-scenarios";
import { WORD_SCENARIOS } from "./word-scenarios";

/** Every state of every screen. The screenshots and the accessibility tests both run this list. */
export const ALL_SCENARIOS: Scenario[] = [...WORD_SCENARIOS, ...PRACTICE_SCENARIOS, ...SETTINGS_SCENARIOS];
