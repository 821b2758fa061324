import { formatDate, isValidDate, shiftDate } from "@/utils/date";

it.each([
    ["the end of a year", "2026-12-31", "2027-01-01"],
    ["a leap day", "2028-02-28", "2028-02-29"],
    ["a 23-hour day", "2027-03-14", "2027-03-15"],
    ["a 25-hour day", "2027-11-07", "2027-11-08"],
])("shiftDate crosses %s in both directions", (_description, date, nextDate) => {
    expect(shiftDate(date, 1)).toBe(nextDate);
    expect(shiftDate(nextDate, -1)).toBe(date);
});

it("formatDate keeps the calendar date in a time zone west of UTC", () => {
    expect(formatDate("2027-01-01", "EEEE d MMMM y")).toBe("Friday 1 January 2027");
});

it.each(["2027-01-31", "2028-02-29"])("isValidDate accepts %j", (text) => {
    expect(isValidDate(text)).toBe(true);
});

it.each(["2027-02-29", "2027-04-31", "2027-00-10", "2027-1-9", "20270109", "2027-01-09\n", "0000-01-01", ""])(
    "isValidDate rejects %j",
    (text) => {
        expect(isValidDate(text)).toBe(false);
    },
);
