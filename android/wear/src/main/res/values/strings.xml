<resources>
    <string name="permission_title">Permission needed</string>
    <string name="permission_message">Waypace needs your precise location, activity and heart rate to track a run.</string>
    <string name="allow">Allow</string>
    <string name="open_settings">Open settings</string>

    <string name="start_run">Start run</string>
    <string name="phone_connected">Phone connected</string>
    <string name="phone_disconnected">No phone. Your watch will record.</string>
    <string name="waiting_to_sync">Waiting to sync: %1$d</string>

    <string name="recording_on_phone">Recording on phone</string>
    <string name="recording_on_watch">Recording on watch</string>
    <string name="phone_unreachable">Phone out of reach</string>
    <string name="paused">Paused</string>
    <string name="auto_paused">Auto-paused</string>
    <string name="sensors_stopped">The sensors have stopped</string>
    <string name="save_failed">Could not save. Free up space, then finish.</string>
    <string name="lap">Lap</string>
    <string name="pause">Pause</string>
    <string name="resume">Resume</string>
    <string name="finish">Finish</string>
    <string name="workout_in_progress">Workout in progress</string>

    <string name="summary_title">Well done</string>
    <string name="saved_on_watch">Saved until your phone is near</string>
    <string name="saved_on_phone">Now on your phone</string>
    <string name="save_on_phone">Save it on your phone</string>
    <string name="done">Done</string>

    <string name="cue">Distance %1$s. Time %2$s.</string>
    <string name="lap_cue">Lap %1$d. %2$s.</string>
</resources>
