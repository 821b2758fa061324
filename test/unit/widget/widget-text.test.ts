import { getWidgetText } from "@/widget/widget-text";

import { createWidgetContent, SAMPLE_WORD } from "../../widget/widget-content";

const { schedule, today } = createWidgetContent(SAMPLE_WORD);

describe("getWidgetText", () => {
    it("returns the first run fallback text when the schedule is empty", () => {
        expect(getWidgetText([], today).definition).toBe("Open Dayleaf to meet your first word.");
    });

    it("returns fallback text, and no other day's word, when the date is not scheduled", () => {
        expect(getWidgetText(schedule, "2027-01-08")).toMatchObject({
            wordId: "",
            definition: "Open Dayleaf to see today’s word.",
        });
    });

    it("formats the date label in capitals", () => {
        expect(getWidgetText(schedule, today).dateLabel).toBe("SATURDAY 9 JANUARY");
    });

    it("puts the whole entry in the accessibility label", () => {
        expect(getWidgetText(schedule, today).accessibilityLabel).toBe(
            `Today’s word: ephemeral, adjective. ${SAMPLE_WORD.definition} Example: ${SAMPLE_WORD.example}`,
        );
    });
});
