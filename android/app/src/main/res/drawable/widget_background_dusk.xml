<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:centerColor="@color/dusk_center"
        android:centerY="0.55"
        android:endColor="@color/dusk_end"
        android:startColor="@color/dusk_start" />
    <corners android:radius="24dp" />
</shape>
