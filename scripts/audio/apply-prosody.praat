# Replaces the pitch and duration of one spoken word, then trims it and sets its gain.
# Times are in seconds and refer to the input. Pitch points are space-separated pairs of time and frequency.

form Apply prosody
    sentence Input_path
    sentence Output_path
    real Speech_start_time
    real Speech_end_time
    real Vowel_start_time
    real Vowel_end_time
    real Stretch_factor
    sentence Pitch_points
endform

ramp_seconds = 0.001
leading_seconds = 0.08
trailing_seconds = 0.12
fade_in_seconds = 0.01
fade_out_seconds = 0.02
target_rms_dbfs = -18
max_peak_dbfs = -2

# Overlap-add uses random periods in voiceless intervals; a fixed seed makes the output reproducible.
random_initializeWithSeedUnsafelyButPredictably (1)

Read from file: input_path$
input_duration = Get total duration
manipulation = To Manipulation: 0.005, 60, 200

pitch_tier = Create PitchTier: "pitch", 0, input_duration
pitch_values$# = splitByWhitespace$# (pitch_points$)
for point_index to size (pitch_values$#) / 2
    Add point: number (pitch_values$# [2 * point_index - 1]), number (pitch_values$# [2 * point_index])
endfor
selectObject: manipulation, pitch_tier
Replace pitch tier

duration_tier = Create DurationTier: "duration", 0, input_duration
Add point: vowel_start_time - ramp_seconds, 1
Add point: vowel_start_time + ramp_seconds, stretch_factor
Add point: vowel_end_time - ramp_seconds, stretch_factor
Add point: vowel_end_time + ramp_seconds, 1
selectObject: manipulation, duration_tier
Replace duration tier

selectObject: manipulation
Get resynthesis (overlap-add)

added_seconds = (vowel_end_time - vowel_start_time) * (stretch_factor - 1)
trim_start_time = speech_start_time - leading_seconds
trim_end_time = speech_end_time + added_seconds + trailing_seconds
Extract part: trim_start_time, trim_end_time, "rectangular", 1, "no"
Formula: "self * min (1, (x - xmin) / fade_in_seconds, (xmax - x) / fade_out_seconds)"

rms = Get root-mean-square: 0, 0
peak = Get absolute extremum: 0, 0, "none"
Multiply: min (10 ^ (target_rms_dbfs / 20) / rms, 10 ^ (max_peak_dbfs / 20) / peak)

Save as WAV file: output_path$
