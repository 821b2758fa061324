import { deviceSettings, fakeDeviceModule } from "./fake-device-module";

import { clock } from "@/services/clock";
import { listAssignments } from "@/storage/assignment-storage";
import { updateSettings } from "@/storage/settings-storage";
import { refreshDailyWord } from "@/tasks/refresh-daily-word";

import { createTestServices } from "../support/test-services";

beforeEach(() => {
    deviceSettings.timeZone = "America/New_York";
});

it.each([
    { direction: "east", time: "2027-01-09T20:00:00-05:00", timeZone: "Asia/Tokyo", expectedDate: "2027-01-10" },
    { direction: "west", time: "2027-01-09T01:00:00-05:00", timeZone: "Pacific/Honolulu", expectedDate: "2027-01-08" },
])("returns the new zone's date after a time zone change to the $direction", ({ time, timeZone, expectedDate }) => {
    jest.setSystemTime(new Date(time));
    expect(clock.getLocalDate()).toBe("2027-01-09");

    deviceSettings.timeZone = timeZone;

    expect(clock.getLocalDate()).toBe(expectedDate);
});

it("assigns one word to each date when the time zone changes and changes back", async () => {
    jest.setSystemTime(new Date("2027-01-09T20:00:00-05:00"));
    const services = { ...(await createTestServices()), clock };
    updateSettings(services.database, { level: "advanced" });

    for (const timeZone of ["America/New_York", "Asia/Tokyo", "America/New_York"]) {
        deviceSettings.timeZone = timeZone;
        await refreshDailyWord(services);
    }

    const assignedDates = listAssignments(services.database).map(({ date }) => date);
    expect(assignedDates.sort()).toEqual(["2027-01-09", "2027-01-10"]);
});

it("passes a date to the native module as a year, a 1-based month and a day", () => {
    clock.getMidnightTimestamp("2027-08-09");

    expect(fakeDeviceModule.getMidnightTimestamp).toHaveBeenLastCalledWith(2027, 8, 9);
});
