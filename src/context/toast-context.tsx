import { createContext, useCallback, useState, type PropsWithChildren } from "react";
import { AccessibilityInfo } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { Toast } from "@/components/ui/Toast";
import { useRequiredContext } from "@/context/required-context";

type ShowToast = (message: string, iconName: IconName) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Displays one toast at a time above `children`. */
export function ToastProvider({ children }: PropsWithChildren) {
    const [toast, setToast] = useState<{ id: number; message: string; iconName: IconName } | null>(null);

    const showToast = useCallback<ShowToast>((message, iconName) => {
        setToast((previousToast) => ({ id: (previousToast?.id ?? 0) + 1, message, iconName }));
        AccessibilityInfo.announceForAccessibility(message);
    }, []);

    return (
        <ToastContext value={showToast}>
            {children}
            {toast && (
                <Toast key={toast.id} message={toast.message} iconName={toast.iconName} onEnd={() => setToast(null)} />
            )}
        </ToastContext>
    );
}

/** Returns the function that displays a brief message and announces it to screen readers. */
export function useShowToast(): ShowToast {
    return useRequiredContext(ToastContext, "ToastContext");
}
