<shape xmlns:android="http://schemas.android.com/apk/res/android"
    android:shape="oval">
    <gradient
        android:angle="270"
        android:endColor="@color/sun_end"
        android:startColor="@color/sun_start" />
</shape>
