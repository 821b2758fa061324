/** Creates a player that records clip names. A clip plays until `finishClip`, `failClip` or the next `playClip`. */
export function createFakeAudioPlayer() {
    const audioPlayer = {
        playedAudioFiles: [] as string[],
        missingAudioFiles: new Set<string>(),
        volume: 1,
        finishClip: () => {},
        failClip: (_error: Error) => {},
        hasClip: (audioFile: string) => !audioPlayer.missingAudioFiles.has(audioFile),
        isMuted: async () => audioPlayer.volume === 0,
        playClip(audioFile: string) {
            audioPlayer.finishClip();
            audioPlayer.playedAudioFiles.push(audioFile);
            return new Promise<void>((resolve, reject) => {
                audioPlayer.finishClip = resolve;
                audioPlayer.failClip = reject;
            });
        },
    };
    return audioPlayer;
}
