import { createContext, useState, type PropsWithChildren } from "react";
import { useStore, type StoreApi } from "zustand";

import { useRequiredContext } from "@/context/required-context";
import { useServices } from "@/context/services-context";
import { createAppStore, type StoreState } from "@/context/store";

const StoreContext = createContext<StoreApi<StoreState> | null>(null);

/** Provides the stored data. Throws to the nearest error boundary if the database cannot be opened. */
export function StoreProvider({ children }: PropsWithChildren) {
    const services = useServices();
    const [store] = useState(() => createAppStore(services));
    return <StoreContext value={store}>{children}</StoreContext>;
}

/** Returns the selected part of the store, and renders the component again only when that part changes. */
export function useStoreState<Selection>(selector: (state: StoreState) => Selection): Selection {
    return useStore(useRequiredContext(StoreContext, "StoreContext"), selector);
}
