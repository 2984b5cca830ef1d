<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/halo" />
        </shape>
    </item>
    <item
        android:bottom="@dimen/ring_halo_inset"
        android:left="@dimen/ring_halo_inset"
        android:right="@dimen/ring_halo_inset"
        android:top="@dimen/ring_halo_inset">
        <shape android:shape="oval">
            <solid android:color="@color/halo" />
        </shape>
    </item>
</layer-list>
