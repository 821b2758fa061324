import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import vm from "node:vm";

import { IosWidget } from "@/widget/ios/IosWidget";

const LIBRARY_DIRECTORY = path.dirname(require.resolve("expo-widgets/package.json"));
const BUILD_SCRIPT_PATH = path.join(LIBRARY_DIRECTORY, "scripts/build-bundle.mjs");
const BUNDLE_PATH = path.join(LIBRARY_DIRECTORY, "bundle/build/ExpoWidgets.bundle");

/** A node of the view tree that the widget extension converts to SwiftUI. */
export type ViewNode = {
    type: string;
    props: { text?: string; modifiers?: object[]; children?: (ViewNode | null)[] };
};

/** Evaluates the serialized layout in the bundle that the widget extension runs. It builds the bundle if necessary. */
export function createIosWidgetRenderer(): (props: object, environment: object) => ViewNode {
    if (!existsSync(BUNDLE_PATH)) {
        const env = { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } as const;
        execFileSync(process.execPath, [BUILD_SCRIPT_PATH], { env, stdio: "pipe" });
    }

    const context = vm.createContext({});
    vm.runInContext(readFileSync(BUNDLE_PATH, "utf8"), context);
    vm.runInContext(`globalThis.__expoWidgetLayout = (${IosWidget})`, context);
    return context.__expoWidgetRender;
}

/** Returns `node` and its descendants in document order. */
export function listViewNodes(node: ViewNode | null): ViewNode[] {
    return node ? [node, ...(node.props.children ?? []).flatMap(listViewNodes)] : [];
}
