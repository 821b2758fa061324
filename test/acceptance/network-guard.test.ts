import { networkCalls } from "../support/network-guard";

it.each([
    ["fetch", () => fetch("")],
    ["XMLHttpRequest", () => new XMLHttpRequest()],
    ["WebSocket", () => new WebSocket("")],
])("records and rejects a use of %s", (apiName, callApi) => {
    expect(callApi).toThrow(`Unexpected use of ${apiName}`);

    // Emptying the list keeps the guard from failing this test.
    expect(networkCalls.splice(0)).toHaveLength(1);
});
