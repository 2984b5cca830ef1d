<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:centerColor="@color/day_center"
        android:centerY="0.55"
        android:endColor="@color/day_end"
        android:startColor="@color/day_start" />
    <corners android:radius="24dp" />
</shape>
