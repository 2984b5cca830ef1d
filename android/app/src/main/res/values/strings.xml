<resources>
    <string name="app_name">Larkbell</string>
    <string name="import_sound">Use as alarm sound</string>
    <string name="alarm_default_label">Alarm</string>
    <string name="detail_separator">" · "</string>

    <string name="channel_ring">Ringing alarms</string>
    <string name="channel_countdown">Upcoming and snoozed alarms</string>
    <string name="channel_missed">Missed alarms</string>

    <string name="action_stop">Stop</string>
    <string name="action_snooze">Snooze %1$d min</string>
    <string name="snoozed_once">Snoozed once</string>
    <string name="snoozed_twice">Snoozed twice</string>
    <plurals name="snoozed_times">
        <item quantity="one">Snoozed %1$d time</item>
        <item quantity="other">Snoozed %1$d times</item>
    </plurals>
    <plurals name="ring_queued">
        <item quantity="one">%1$d more alarm is ringing</item>
        <item quantity="other">%1$d more alarms are ringing</item>
    </plurals>
    <string name="countdown_rings_at">Rings at %1$s</string>

    <string name="missed_title">Missed: %1$s</string>
    <string name="missed_unanswered">It rang without an answer</string>
    <string name="missed_device_off">Your phone was off, or Larkbell was stopped</string>
    <string name="missed_clock_changed">The clock or time zone changed</string>

    <string name="voice_created">Alarm set for %1$s, %2$s</string>
    <string name="voice_not_scheduled">Saved, but it can’t ring until you allow alarms</string>
    <string name="voice_limit_reached">You have %1$d alarms. Delete one to add another.</string>
    <string name="voice_invalid">Couldn’t set the alarm. Check the time and days.</string>
    <string name="voice_failed">Couldn’t save the alarm. Try again.</string>

    <string name="widget_small_name">Next alarm</string>
    <string name="widget_small_description">Your next alarm and the time left</string>
    <string name="widget_medium_name">Upcoming alarms</string>
    <string name="widget_medium_description">Your next alarm and the three after it</string>
    <string name="widget_large_name">Alarm schedule</string>
    <string name="widget_large_description">Your next alarm and the six after it</string>
    <string name="widget_empty">No alarms set</string>
    <string name="widget_no_rows">Nothing after this</string>
    <string name="widget_today">Today</string>
    <string name="widget_tomorrow">Tomorrow</string>
    <string name="widget_snoozed">Snoozed until</string>
    <string name="widget_countdown">in %s</string>
    <plurals name="widget_day_count">
        <item quantity="one">in %1$d day</item>
        <item quantity="other">in %1$d days</item>
    </plurals>
    <string name="widget_row_time">%1$s %2$s</string>
</resources>
