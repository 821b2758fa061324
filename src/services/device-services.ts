import type { Services } from "@/models/services";
import { DayleafDevice } from "@/modules/dayleaf-device";
import { createClipPlayer } from "@/services/audio-player";
import { clipboard } from "@/services/clipboard";
import { clock } from "@/services/clock";
import { getDatabase } from "@/services/database";
import { fileSharing } from "@/services/file-sharing";
import { haptics } from "@/services/haptics";
import { lockScreen } from "@/services/lock-screen";
import { viewCapture } from "@/services/view-capture";
import { wallpaperCache } from "@/services/wallpaper-cache";
import { widget } from "@/services/widget";

/** Creates the phone's services. It opens neither the database nor the audio session. */
export function createDeviceServices(): Services {
    return {
        getDatabase,
        clock,
        audioPlayer: createClipPlayer(() => DayleafDevice.isMuted()),
        clipboard,
        haptics,
        widget,
        lockScreen,
        wallpaperCache,
        viewCapture,
        fileSharing,
    };
}
