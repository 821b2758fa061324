import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { ALL_SCENARIOS } from "../../scripts/preview/all-scenarios";
import { openScenario } from "../../scripts/preview/scenario";
import { test } from "./fixtures";

for (const scenario of ALL_SCENARIOS) {
    test(`axe finds no violation in ${scenario.name}`, async ({ page }) => {
        await openScenario(page, scenario, "ivory");

        // A toast can start to fade during the analysis. The theme tests cover its contrast.
        const { violations } = await new AxeBuilder({ page }).exclude('[role="alert"]').analyze();

        expect(violations.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }))).toEqual([]);
    });
}
