import { setUpTests } from "react-native-reanimated";

import { installNetworkGuard } from "./network-guard";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

setUpTests();
installNetworkGuard();
