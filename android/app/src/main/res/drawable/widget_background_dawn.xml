<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:centerColor="@color/dawn_center"
        android:centerY="0.55"
        android:endColor="@color/dawn_end"
        android:startColor="@color/dawn_start" />
    <corners android:radius="24dp" />
</shape>
