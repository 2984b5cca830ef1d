<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/stop_ripple">
    <item>
        <shape>
            <solid android:color="@color/on_gradient" />
            <corners android:radius="48dp" />
        </shape>
    </item>
</ripple>
