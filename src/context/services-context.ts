import { createContext } from "react";

import { useRequiredContext } from "@/context/required-context";
import type { Services } from "@/models/services";

export const ServicesContext = createContext<Services | null>(null);

/** Returns the services that the entry point passed to `<App>`. */
export function useServices(): Services {
    return useRequiredContext(ServicesContext, "ServicesContext");
}
