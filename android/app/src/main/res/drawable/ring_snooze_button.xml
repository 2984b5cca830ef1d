<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/on_gradient_ripple">
    <item android:id="@android:id/mask">
        <shape>
            <solid android:color="@color/on_gradient" />
            <corners android:radius="48dp" />
        </shape>
    </item>
    <item>
        <shape>
            <solid android:color="@color/on_gradient_shade" />
            <stroke
                android:width="1dp"
                android:color="@color/on_gradient_border" />
            <corners android:radius="48dp" />
        </shape>
    </item>
</ripple>
