<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <gradient
                android:angle="270"
                android:centerColor="@color/dusk_center"
                android:centerY="0.55"
                android:endColor="@color/dusk_end"
                android:startColor="@color/dusk_start" />
        </shape>
    </item>
    <item android:drawable="@drawable/ring_glow" />
</layer-list>
