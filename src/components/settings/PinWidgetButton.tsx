import { Button } from "@/components/controls/Button";
import { useServices } from "@/context/services-context";
import { useShowToast } from "@/context/toast-context";
import { useReportError } from "@/hooks/use-report-error";

const FAILURE_MESSAGE = "Couldn’t add it from here. Follow the steps instead.";

/** Asks the Android launcher to add the widget. The launcher displays its own confirmation. */
export function PinWidgetButton() {
    const { widget } = useServices();
    const showToast = useShowToast();
    const reportError = useReportError();

    async function pinWidget() {
        try {
            if (!(await widget.requestPinWidget())) {
                showToast(FAILURE_MESSAGE, "information-circle-outline");
            }
        } catch (error) {
            reportError("pin the widget", error, FAILURE_MESSAGE);
        }
    }

    return <Button label="Add to home screen" onPress={pinWidget} />;
}
