<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:centerColor="@color/night_center"
        android:centerY="0.55"
        android:endColor="@color/night_end"
        android:startColor="@color/night_start" />
</shape>
