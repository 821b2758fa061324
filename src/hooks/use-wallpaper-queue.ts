import { useEffect, useRef, useState } from "react";

import { useServices } from "@/context/services-context";
import { useStoreState } from "@/context/store-context";
import { useRunWrite } from "@/hooks/use-run-write";
import { updateSettings } from "@/storage/settings-storage";
import { updateWallpaper } from "@/tasks/update-wallpaper";
import { listWallpaperImages, type WallpaperImage } from "@/tasks/wallpaper-images";
import { logError } from "@/utils/log";

/** Steps through the scheduled words whose wallpaper image was not cached at mount, today's first. */
export function useWallpaperQueue() {
    const services = useServices();
    const { wallpaperCache } = services;
    const runWrite = useRunWrite();
    const reloadSettings = useStoreState((state) => state.reloadSettings);
    const setIsCapturingWallpapers = useStoreState((state) => state.setIsCapturingWallpapers);
    const [missingImages, setMissingImages] = useState(() =>
        listWallpaperImages(services).filter(({ fileName }) => !wallpaperCache.findImageUri(fileName)),
    );
    const isCapturing = missingImages.length > 0;
    const isMountedRef = useRef(false);

    useEffect(() => {
        setIsCapturingWallpapers(isCapturing);
    }, [isCapturing, setIsCapturingWallpapers]);

    useEffect(() => {
        isMountedRef.current = true;
        return () => {
            isMountedRef.current = false;
        };
    }, []);

    async function saveImage({ fileName, isToday }: WallpaperImage, capturedUri: string) {
        await wallpaperCache.saveImage(fileName, capturedUri);
        // An image that is saved after the queue has unmounted can be obsolete; `updateWallpaper` then deletes it.
        if (isToday || !isMountedRef.current) {
            await updateWallpaper(services);
            reloadSettings();
        }
        // An exhausted catalog repeats the last word, so one image can serve several dates.
        setMissingImages((images) => images.filter((image) => image.fileName !== fileName));
    }

    function abortQueue({ fileName, isToday }: WallpaperImage, error: unknown) {
        logError(`prepare wallpaper ${fileName}`, error);
        setMissingImages([]);
        // Unmounting removes the captured view, so an error after it is not a failure of the wallpaper.
        if (isToday && isMountedRef.current) {
            runWrite("record the wallpaper failure", (database) => {
                updateSettings(database, { wallpaperFailure: "error" });
                reloadSettings();
            });
        }
    }

    return { nextImage: missingImages[0], saveImage, abortQueue };
}
